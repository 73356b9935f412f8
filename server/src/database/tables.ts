import type {
  Attachment,
  AuditEvent,
  Balance,
  CalendarDate,
  Channel,
  Currency,
  Debt,
  Debtor,
  Instant,
  Language,
  NotificationType,
  Payment,
  PaymentMethod,
  Plan,
  Profile,
  ReceiptItem,
  SendFailure,
  SentDelivery,
  Series,
} from '@dueleaf/domain';
import type { Generated, GeneratedAlways, JSONColumnType, Selectable } from 'kysely';

interface OwnedRow {
  ownerId: string;
}

interface UsersTable extends Profile {
  id: Generated<string>;
  authUid: Generated<string>;
  email: string | null;
  emailVerifiedAt: Instant | null;
  passwordHash: string | null;
  plan: Generated<Plan>;
  paymentMethods: JSONColumnType<PaymentMethod[], string | undefined>;
  pushToken: string | null;
  disabledNotificationTypes: Generated<NotificationType[]>;
  alertEmailsEnabled: Generated<boolean>;
  revision: GeneratedAlways<number>;
  revisionEpoch: Generated<string>;
  storedBytes: Generated<number>;
  createdAt: Instant;
}

export type UserRow = Selectable<UsersTable>;

interface SessionsTable extends OwnedRow {
  tokenHash: Buffer;
  lastUsedAt: Instant;
}

interface IdentitiesTable extends OwnedRow {
  provider: 'google' | 'facebook';
  subject: string;
}

interface EmailCodesTable extends OwnedRow {
  purpose: 'verify_email' | 'reset_password';
  email: string;
  codeHash: Buffer | null;
  sendAt: Instant | null;
  expiresAt: Instant;
  attemptCount: number;
}

interface RateLimitCountersTable {
  keyHash: Buffer;
  requestCount: number;
  expiresAt: Instant;
}

interface IdempotencyRecordsTable extends OwnedRow {
  key: string;
  requestHash: Buffer;
  recordId: string | null;
}

interface DebtorsTable extends Omit<Debtor, 'optedOutChannels' | 'refusedChannels'> {
  searchName: string;
  deletedAt: Instant | null;
}

interface SeriesTable extends Series {
  nextCycleAt: Instant | null;
}

interface DebtsTable extends Omit<Debt, 'debtorName' | 'deliveries' | 'unsentAnswers'> {
  unsentAnswers: JSONColumnType<Debt['unsentAnswers']>;
  deliveries: JSONColumnType<Debt['deliveries']>;
  advanceAt: Instant | null;
  nextDeliveryAt: Instant | null;
}

interface AuditEventsTable extends Omit<
  AuditEvent,
  'id' | 'fieldChanges' | 'debtTitle' | 'debtorName'
> {
  id: GeneratedAlways<number>;
  debtorId: string;
  fieldChanges: JSONColumnType<AuditEvent['fieldChanges'], string | null>;
  recipientVersion: number | null;
}

interface NotificationsTable extends OwnedRow {
  id: GeneratedAlways<number>;
  debtId: string;
  type: NotificationType;
  title: string;
  body: string;
  emailAt: Instant | null;
  createdAt: Instant;
}

interface RecipientsTable extends OwnedRow {
  id: Generated<string>;
  channel: Channel;
  addressHash: Buffer;
  unsubscribeToken: string;
  language: Language | null;
  optedOutAt: Instant | null;
  refusedAt: Instant | null;
}

interface DailyMessageCountsTable extends OwnedRow {
  recipientId: string;
  localDate: CalendarDate;
  messageCount: number;
}

interface RemindersTable extends OwnedRow {
  id: GeneratedAlways<number>;
  debtId: string;
  recipientId: string;
  channel: Channel;
  sentAt: Instant;
  result: 'sent' | 'failed';
  providerMessageId: string | null;
  error: string | null;
}

interface SmsReportsTable extends OwnedRow {
  tokenHash: Buffer;
  recipientId: string;
  deliveries: JSONColumnType<SentDelivery[]>;
  result: 'sent' | SendFailure | null;
  isDue: Generated<boolean>;
  expiresAt: Instant;
}

interface AttachmentsTable extends OwnedRow, Omit<Attachment, 'id'> {
  id: Generated<string>;
}

interface ReceiptsTable extends Omit<AttachmentsTable, 'debtId' | 'createdAt'> {
  items: JSONColumnType<ReceiptItem[]>;
  totalMinor: number | null;
  chargesMinor: number;
  currency: Currency;
  expiresAt: Instant | null;
}

interface FileCleanupsTable {
  id: GeneratedAlways<number>;
  storageKey: string;
  runAt: Instant;
}

interface RecordChangesTable extends OwnedRow {
  recordType: 'debtor' | 'debt' | 'series' | 'attachment' | 'payment';
  recordId: string;
  revision: number;
}

interface RateCacheTable {
  base: Currency;
  quote: string;
  rate: string;
  rateDate: CalendarDate;
  fetchedAt: Instant;
}

/** The schema that `migrations/` creates and documents, with names in camel case. */
export interface Tables {
  users: UsersTable;
  sessions: SessionsTable;
  identities: IdentitiesTable;
  emailCodes: EmailCodesTable;
  rateLimitCounters: RateLimitCountersTable;
  idempotencyRecords: IdempotencyRecordsTable;
  debtors: DebtorsTable;
  series: SeriesTable;
  debts: DebtsTable;
  payments: OwnedRow & Payment;
  auditEvents: AuditEventsTable;
  notifications: NotificationsTable;
  recipients: RecipientsTable;
  dailyMessageCounts: DailyMessageCountsTable;
  reminders: RemindersTable;
  smsReports: SmsReportsTable;
  attachments: AttachmentsTable;
  receipts: ReceiptsTable;
  fileCleanups: FileCleanupsTable;
  lenderBalances: OwnedRow & Balance;
  debtorBalances: OwnedRow & Balance & { debtorId: string };
  recordChanges: RecordChangesTable;
  rateCache: RateCacheTable;
}
