import type { ExchangeRates, Instant, NotificationType } from '@dueleaf/domain';
import type { FastifyBaseLogger } from 'fastify';

import type { Database, OwnerScope } from './database/connection';

export interface Clock {
  getTime: () => Instant;
}

export interface SendReceipt {
  providerMessageId: string | null;
}

export interface EmailMessage {
  to: string;
  subject: string;
  text: string;
  html: string;
  replyTo?: string;
  /** Sent as the one-click unsubscribe headers of RFC 8058. */
  unsubscribeUrl?: string;
}

export interface EmailSender {
  /** Rejects, within a bounded time, unless the provider accepts `message`. */
  sendEmail: (message: EmailMessage) => Promise<SendReceipt>;
  close: () => void;
}

export interface SmsMessage {
  to: string;
  text: string;
}

export interface SmsSender {
  /** Rejects, within a bounded time, unless the provider accepts `message`. */
  sendSms: (message: SmsMessage) => Promise<SendReceipt>;
}

export interface PushMessage {
  debtId: string;
  type: NotificationType;
  title: string;
  body: string;
}

export interface PushSender {
  /** Runs inside the transaction that caused `message`, so it must not wait for a network. */
  sendPush: (scope: OwnerScope, message: PushMessage) => Promise<void>;
}

export interface PurchaseVerifier {
  verifyPurchase: (purchaseToken: string, userId: string) => Promise<boolean>;
}

export interface ProviderIdentity {
  subject: string;
  displayName?: string;
  email?: string;
  isEmailVerified: boolean;
}

export interface IdentityVerifier<Credentials> {
  /** Resolves with null for invalid `credentials`, and rejects when the provider is unreachable. */
  verifyIdentity: (credentials: Credentials) => Promise<ProviderIdentity | null>;
}

export type GoogleVerifier = IdentityVerifier<{ idToken: string }>;

export type FacebookVerifier = IdentityVerifier<
  { accessToken: string } | { idToken: string; nonce: string }
>;

export interface RateSource {
  loadRates: () => Promise<Omit<ExchangeRates, 'fetchedAt'>>;
}

/** What an entry point hands to `createServer`. */
export interface Services {
  clock: Clock;
  emailSender: EmailSender;
  /** Null when the server cannot send SMS. */
  smsSender: SmsSender | null;
  pushSender: PushSender;
  /** Null when the server cannot verify purchases, and therefore rejects them all. */
  purchaseVerifier: PurchaseVerifier | null;
  /** Each is null when its provider is not configured. */
  googleVerifier: GoogleVerifier | null;
  facebookVerifier: FacebookVerifier | null;
  rateSource: RateSource;
  /** The origin of debtor links. With port 0 it is known only once the server listens. */
  getPublicUrl: () => string;
}

export interface ServerContext extends Services {
  database: Database;
  logger: FastifyBaseLogger;
}
