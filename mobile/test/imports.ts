import { launchApp } from './app';
import { createCsvFile } from './fakes/files';
import { pressButton, selectTab } from './interactions';

/** Builds a CSV with one debt of €25.00 for each of `emails`. */
export function buildStudentCsv(emails) {
  const lines = emails.map((email, index) => `Student ${index + 1},${email},Lessons,25`);
  return ['Name,Email,Description,Amount', ...lines].join('\n');
}

/** Starts the app on the import's first step, with a file picker that returns `text`. */
export async function launchOnImport(lender, text = '', fileFields = {}) {
  const device = await launchApp(lender);
  device.services.filePicker.pickSpreadsheet.mockResolvedValue(createCsvFile(text, fileFields));
  await selectTab('Settings');
  await pressButton('Import a list');
  return device;
}

export async function readChosenFile() {
  await pressButton('Choose a file');
  await pressButton('Continue');
}

export function saveImport() {
  return pressButton(/^Import \d+ debts?$/);
}
