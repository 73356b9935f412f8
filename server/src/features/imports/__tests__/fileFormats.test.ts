import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';

import { createPdf, createPng } from '../../../../test/files';
import { createWorkbook, previewFile, readImportSample } from '../../../../test/importPreviews';

const SAMPLE = readImportSample('lessons.csv');

function replaceSeparator(delimiter: string) {
  return Papa.unparse(Papa.parse(SAMPLE).data, { delimiter });
}

describe('a text file', () => {
  it('gives every field of a row', async () => {
    expect((await previewFile(SAMPLE)).rows[0]).toEqual({
      rowNumber: 2,
      debtorName: 'José Muñoz',
      email: 'jose@example.com',
      phone: '+34612345678',
      title: 'Piano lessons',
      amountMinor: 125050,
      currency: 'EUR',
      loanDate: '2027-01-15',
      startDate: null,
      dueDate: '2027-03-20',
      notes: 'Pays monthly, in cash',
    });
  });

  it.each([
    ['semicolons', replaceSeparator(';')],
    ['tabs', replaceSeparator('\t')],
    ['a sep= line', `sep=|\n${replaceSeparator('|')}`],
    ['decimal commas', replaceSeparator(';').replace(/(\d)\.(\d)/g, '$1,$2')],
    ['German dates', SAMPLE.replace(/(\d{4})-(\d\d)-(\d\d)/g, '$3.$2.$1')],
    ['US dates', SAMPLE.replace(/20(\d\d)-0?(\d+)-0?(\d+)/g, '$2/$3/$1')],
    ['CR line endings', SAMPLE.replaceAll('\n', '\r')],
    ['a BOM', `\uFEFF${SAMPLE}`],
    ['Windows-1252', iconv.encode(SAMPLE, 'windows-1252')],
    ['UTF-16', iconv.encode(replaceSeparator('\t'), 'utf-16')],
    ['an upper-case header', SAMPLE.replace(/.*/, (header) => header.toUpperCase())],
    ['no header', replaceSeparator('\t').replace(/.*/, '')],
    ['blank rows', SAMPLE.replaceAll('\n', '\n,,,,,,,,\n\n')],
    ['title rows', `Lessons, spring term\nYear;2027\n\n${replaceSeparator(';')}`],
    ['a total row', `${SAMPLE},,,Total:,3708.49,,,,`],
    ['a repeated header', SAMPLE + SAMPLE.split('\n')[0]],
  ])('gives the same rows with %s', async (_change, content) => {
    const expectedRows = (await previewFile(SAMPLE)).rows.map(({ rowNumber, ...row }) => row);

    expect(await previewFile(Buffer.from(content))).toMatchObject({
      rows: expectedRows,
      problems: [],
    });
  });

  it('counts blank, title and header rows in row numbers', async () => {
    expect(await previewFile('Debts\n\nName,Amount\nAna,5\nTotal,5')).toMatchObject({
      rows: [{ rowNumber: 4 }],
      ignoredRowNumbers: [1, 3, 5],
    });
  });

  it('keeps the commas within pasted cells', async () => {
    expect((await previewFile('Carter, Sam\t12,50\nRuiz, Ana\t7,25')).rows).toMatchObject([
      { debtorName: 'Carter, Sam', amountMinor: 1250 },
      { debtorName: 'Ruiz, Ana', amountMinor: 725 },
    ]);
  });
});

describe('a workbook', () => {
  const HEADER = ['Name', 'Amount', 'Due date'];
  const TWO_SHEETS = { January: [HEADER, ['Ana', 5]], February: [HEADER, ['Ben', 7]] };

  it('needs no answer for number and date cells', async () => {
    const workbook = await createWorkbook({
      List: [HEADER, ['Ana', 1.1 + 2.2, new Date('2027-04-05')]],
    });

    expect(await previewFile(workbook)).toMatchObject({
      rows: [{ amountMinor: 330, dueDate: '2027-04-05' }],
      warnings: [],
    });
  });

  it('reports a number cell that it rounds', async () => {
    const workbook = await createWorkbook({ List: [HEADER, ['Ana', 1.005]] });

    expect(await previewFile(workbook)).toMatchObject({
      rows: [{ amountMinor: 101 }],
      warnings: [{ code: 'amount_rounded', value: '1.005' }],
    });
  });

  it('reads the only sheet that has amounts', async () => {
    const workbook = await createWorkbook({ Cover: [['My list']], List: [HEADER, ['Ana', 5]] });

    expect(await previewFile(workbook)).toMatchObject({
      sheet: 'List',
      rows: [{ debtorName: 'Ana' }],
    });
  });

  it('asks which of several sheets to read', async () => {
    expect((await previewFile(await createWorkbook(TWO_SHEETS))).questions).toEqual([
      { field: 'sheet', options: ['January', 'February'] },
    ]);
  });

  it('reads the chosen sheet', async () => {
    const { rows } = await previewFile(await createWorkbook(TWO_SHEETS), { sheet: 'February' });

    expect(rows).toMatchObject([{ debtorName: 'Ben' }]);
  });
});

it.each([
  ['an empty file', '', 'import_empty'],
  ['a header without rows', 'Name,Amount\n', 'import_empty'],
  ['an unmatched quote', 'Name,Amount\n"Ana,5\nBen,7', 'import_unmatched_quote'],
  [
    'an export of payments',
    'debtor,amount,paid_date,debt_id\nAna,5,2027-01-01,1',
    'import_payments_export',
  ],
  [
    'a Spliit export',
    'Date,Description,Cost,Split mode,Ana\n2027-01-15,Taxi,5,Evenly,5',
    'import_spliit_export',
  ],
  ['a PDF', createPdf(), 'unsupported_media_type'],
  ['an image', await createPng(), 'unsupported_media_type'],
])('refuses %s', async (_description, content, code) => {
  await expect(previewFile(content)).rejects.toMatchObject({ code });
});

it.each([
  ['windows-1250', true],
  ['utf-8', false],
  ['utf-16', false],
])('sets isEncodingGuessed for %s to %s', async (encoding, isEncodingGuessed) => {
  const file = iconv.encode('Name,Amount\nŁucja,5', encoding);

  expect(await previewFile(file)).toMatchObject({ isEncodingGuessed });
});
