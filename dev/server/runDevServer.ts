import { createDatabaseIfMissing, getLocalDatabaseUrl } from './localDatabase';
import { SEED_ACCOUNTS, TEST_PASSWORD } from './seed/seedData';
import { startDevServer } from './startDevServer';
import type { ReceiptOcr } from '../../server/src/services';
import { throwDatabaseSettingError } from '../../server/src/startup/command';
import { closeOnSignal } from '../../server/src/startup/serverLifecycle';
import { productionSettingsSchema, readSettings } from '../../server/src/startup/settings';

const devSettingsSchema = productionSettingsSchema
  .pick({ DATABASE_URL: true, PUBLIC_URL: true, STORAGE_DIRECTORY: true, HOST: true, PORT: true })
  .partial({ DATABASE_URL: true, PUBLIC_URL: true, STORAGE_DIRECTORY: true });

/** The body of an entry point: reads the settings, starts the dev server and prints its address. */
export async function runDevServer(receiptOcr: ReceiptOcr): Promise<void> {
  const settings = readSettings(devSettingsSchema);
  const databaseUrl = getLocalDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl).catch(throwDatabaseSettingError);

  const { localUrl, publicUrl, close } = await startDevServer({
    databaseUrl,
    storageDirectory: settings.STORAGE_DIRECTORY ?? '.storage',
    receiptOcr,
    host: settings.HOST,
    port: settings.PORT,
    publicUrl: settings.PUBLIC_URL,
  });
  closeOnSignal(close);

  const emails = SEED_ACCOUNTS.map((account) => account.email);
  console.log(`Dueleaf API: ${localUrl}`);
  console.log(`Sent messages and controls: ${publicUrl}/dev`);
  console.log(`Test logins: ${emails.join(' and ')}, password ${TEST_PASSWORD}`);
}
