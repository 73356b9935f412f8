import type { Instant } from '@dueleaf/domain';
import { isValidPhoneNumber } from 'libphonenumber-js';
import { z } from 'zod';

import { fakeFacebookVerifier, fakeGoogleVerifier } from './fakeIdentityVerifiers';
import { type ReceivedEmail, startSmtpSink } from './smtpSink';
import { createDiskFileStorage } from '../../../server/src/adapters/diskFileStorage';
import { createFileRateSource } from '../../../server/src/adapters/fileRateSource';
import { createSmtpEmailSender } from '../../../server/src/adapters/smtpEmailSender';
import { storedPushSender } from '../../../server/src/adapters/storedPushSender';
import type {
  Clock,
  PurchaseVerifier,
  PushMessage,
  PushSender,
  Services,
  SmsMessage,
  SmsSender,
} from '../../../server/src/services';

export const billingOutcomeSchema = z.enum(['purchased', 'failed', 'cancelled']);

type Sent<Message> = Message & { sentAt: Instant };

export interface Fakes {
  services: Omit<Services, 'getPublicUrl' | 'receiptOcr'>;
  /** Oldest first. */
  messages: {
    emails: Sent<ReceivedEmail>[];
    sms: Sent<SmsMessage>[];
    pushes: Sent<PushMessage & { userId: string }>[];
  };
  controls: {
    /** What the app's fake `Billing` reports for the next purchase. */
    billingOutcome: z.infer<typeof billingOutcomeSchema>;
    /** The channels whose provider refuses every message. */
    outages: { email: boolean; sms: boolean };
  };
  close: () => Promise<void>;
}

const fakePurchaseVerifier: PurchaseVerifier = {
  verifyPurchase: (purchaseToken) => Promise.resolve(purchaseToken === 'dev-pro-purchase'),
};

/** Starts the stand-ins for external providers that the dev server and the tests share. */
export async function startFakes(clock: Clock, storageDirectory: string): Promise<Fakes> {
  const messages: Fakes['messages'] = { emails: [], sms: [], pushes: [] };
  const controls: Fakes['controls'] = {
    billingOutcome: 'purchased',
    outages: { email: false, sms: false },
  };

  const smtpSink = await startSmtpSink({
    acceptsRecipient: (address) => !controls.outages.email && !address.endsWith('.invalid'),
    onEmail: (email) => messages.emails.push({ ...email, sentAt: clock.getTime() }),
  });

  const smsSender: SmsSender = {
    sendSms(message) {
      if (controls.outages.sms || !isValidPhoneNumber(message.to)) {
        return Promise.reject(new Error(`The fake SMS gateway refused ${message.to}`));
      }
      messages.sms.push({ ...message, sentAt: clock.getTime() });
      return Promise.resolve({ providerMessageId: `fake-${messages.sms.length}` });
    },
  };

  const pushSender: PushSender = {
    async sendPush(scope, message) {
      await storedPushSender.sendPush(scope, message);
      messages.pushes.push({ ...message, userId: scope.ownerId, sentAt: scope.now });
    },
  };

  const services = {
    clock,
    emailSender: createSmtpEmailSender(smtpSink.url, 'Dueleaf <reminders@dueleaf.example>'),
    smsSender,
    pushSender,
    purchaseVerifier: fakePurchaseVerifier,
    googleVerifier: fakeGoogleVerifier,
    facebookVerifier: fakeFacebookVerifier,
    rateSource: createFileRateSource(),
    fileStorage: createDiskFileStorage(storageDirectory),
  };
  return { services, messages, controls, close: smtpSink.close };
}
