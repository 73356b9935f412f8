import { createDiskFileStorage } from './adapters/diskFileStorage';
import { createFileRateSource } from './adapters/fileRateSource';
import { createFacebookVerifier } from './adapters/identity/facebookVerifier';
import { createGoogleVerifier } from './adapters/identity/googleVerifier';
import { createKannelSmsSender } from './adapters/kannelSmsSender';
import { createLocalReceiptOcr } from './adapters/receiptOcr/createLocalReceiptOcr';
import { createSmtpEmailSender } from './adapters/smtpEmailSender';
import { storedPushSender } from './adapters/storedPushSender';
import { systemClock } from './adapters/systemClock';
import { createServer } from './createServer';
import { createHttpApp } from './http/createHttpApp';
import type { FacebookVerifier } from './services';
import { checkDatabaseConnection, CommandError, runCommand } from './startup/command';
import { closeOnSignal, startListening } from './startup/serverLifecycle';
import { productionSettingsSchema, readSettings } from './startup/settings';

function createConfiguredFacebookVerifier(
  appId?: string,
  appSecret?: string,
): FacebookVerifier | null {
  if (appId && appSecret) {
    return createFacebookVerifier(appId, appSecret);
  }
  if (appId || appSecret) {
    throw new CommandError('Set both FACEBOOK_APP_ID and FACEBOOK_APP_SECRET, or neither');
  }
  return null;
}

await runCommand(async () => {
  const settings = readSettings(productionSettingsSchema);
  await checkDatabaseConnection(settings.DATABASE_URL);

  const shutdownTimeoutMs = settings.SHUTDOWN_TIMEOUT_SECONDS * 1000;
  const reserveBytes = settings.STORAGE_RESERVE_MB && settings.STORAGE_RESERVE_MB * 1024 ** 2;

  const app = await createHttpApp({
    logging: { level: settings.LOG_LEVEL },
    trustedProxies: settings.TRUSTED_PROXIES,
    drainTimeoutMs: shutdownTimeoutMs / 2,
  });
  const server = await createServer({
    app,
    databaseUrl: settings.DATABASE_URL,
    services: {
      clock: systemClock,
      emailSender: createSmtpEmailSender(settings.SMTP_URL, settings.EMAIL_FROM),
      smsSender: settings.SMS_GATEWAY_URL ? createKannelSmsSender(settings.SMS_GATEWAY_URL) : null,
      pushSender: storedPushSender,
      purchaseVerifier: null,
      googleVerifier: settings.GOOGLE_CLIENT_IDS
        ? createGoogleVerifier(settings.GOOGLE_CLIENT_IDS)
        : null,
      facebookVerifier: createConfiguredFacebookVerifier(
        settings.FACEBOOK_APP_ID,
        settings.FACEBOOK_APP_SECRET,
      ),
      rateSource: createFileRateSource(settings.RATES_FILE),
      fileStorage: createDiskFileStorage(settings.STORAGE_DIRECTORY, reserveBytes),
      receiptOcr: createLocalReceiptOcr(),
      getPublicUrl: () => settings.PUBLIC_URL,
      supportEmail: settings.SUPPORT_EMAIL,
      defaultPlan: settings.DEFAULT_PLAN,
    },
    ipRateLimits: { signUpsPerHour: 20, authRequestsPerMinute: 20, pageRequestsPerMinute: 120 },
    jobConcurrency: settings.JOB_CONCURRENCY,
  });

  await startListening(server, settings.HOST, settings.PORT);
  closeOnSignal(server.close, shutdownTimeoutMs);
  server.jobRunner.start();
});
