import { createFileRateSource } from './adapters/fileRateSource';
import { createKannelSmsSender } from './adapters/kannelSmsSender';
import { createSmtpEmailSender } from './adapters/smtpEmailSender';
import { storedPushSender } from './adapters/storedPushSender';
import { systemClock } from './adapters/systemClock';
import { createServer } from './createServer';
import { checkDatabaseConnection, runCommand } from './startup/command';
import { closeOnSignal, startListening } from './startup/serverLifecycle';
import { productionSettingsSchema, readSettings } from './startup/settings';

await runCommand(async () => {
  const settings = readSettings(productionSettingsSchema);
  await checkDatabaseConnection(settings.DATABASE_URL);

  const server = await createServer({
    databaseUrl: settings.DATABASE_URL,
    services: {
      clock: systemClock,
      emailSender: createSmtpEmailSender(settings.SMTP_URL, settings.EMAIL_FROM),
      smsSender: settings.SMS_GATEWAY_URL ? createKannelSmsSender(settings.SMS_GATEWAY_URL) : null,
      pushSender: storedPushSender,
      purchaseVerifier: null,
      rateSource: createFileRateSource(settings.RATES_FILE),
      getPublicUrl: () => settings.PUBLIC_URL,
    },
    ipRateLimits: { authRequestsPerMinute: 20, pageRequestsPerMinute: 120 },
    jobConcurrency: settings.JOB_CONCURRENCY,
    logging: { level: settings.LOG_LEVEL },
    trustedProxies: settings.TRUSTED_PROXIES,
  });

  await startListening(server, settings.HOST, settings.PORT);
  closeOnSignal(server.close);
  await server.jobRunner.start();
});
