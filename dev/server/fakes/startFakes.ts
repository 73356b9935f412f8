import type { Instant } from '@dueleaf/domain';
import { isValidPhoneNumber } from 'libphonenumber-js';
import { z } from 'zod';

import { fakeFacebookVerifier, fakeGoogleVerifier } from './fakeIdentityVerifiers';
import { type ReceivedEmail, startSmtpSink } from './smtpSink';
import { createDiskFileStorage } from '../../../server/src/adapters/diskFileStorage';
import { createFileRateSource } from '../../../server/src/adapters/fileRateSource';
import { createSmtpEmailSender } from '../../../server/src/adapters/smtpEmailSender';
import { storedPushSender } from '../../../server/src/adapters/storedPushSender';
import { SendError } from '../../../server/src/sending/SendError';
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
    /** The channels whose provider fails every message. */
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
    findRejection(address) {
      if (controls.outages.email) {
        return '554 5.3.2 The system is not accepting messages';
      }
      return address.endsWith('.invalid') ? `550 5.1.1 <${address}>: Unknown user` : null;
    },
    onEmail: (email) => messages.emails.push({ ...email, sentAt: clock.getTime() }),
  });

  const smsSender: SmsSender = {
    sendSms(message) {
      if (controls.outages.sms) {
        return Promise.reject(new Error('The fake SMS gateway is down'));
      }
      if (!isValidPhoneNumber(message.to)) {
        return Promise.reject(new SendError('refused', `${message.to} is not a valid number`));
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
    supportEmail: 'support@dueleaf.example',
  };
  return { services, messages, controls, close: smtpSink.close };
}
