import type {
  Attachment,
  AuditEvent,
  AuditEventType,
  Balance,
  Cadence,
  CalendarDate,
  Channel,
  Currency,
  Debt,
  DebtFields,
  DebtorFields,
  DebtStatus,
  Instant,
  Language,
  NotificationType,
  Payment,
  PaymentMethod,
  Plan,
  Profile,
  ReceiptItem,
  SeriesTemplate,
} from '@dueleaf/domain';
import type { Generated, GeneratedAlways, JSONColumnType } from 'kysely';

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
  revision: GeneratedAlways<number>;
  revisionEpoch: Generated<string>;
  createdAt: Instant;
}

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

interface DebtorsTable extends OwnedRow, DebtorFields {
  id: Generated<string>;
  searchName: string;
  createdAt: Instant;
  deletedAt: Instant | null;
}

interface SeriesTable extends OwnedRow {
  id: Generated<string>;
  debtorId: string;
  template: SeriesTemplate;
  cadence: Cadence;
  anchorDate: CalendarDate;
  dueOffsetDays: number;
  active: boolean;
  nextCycleIndex: number;
  nextCycleDate: CalendarDate | null;
  nextCycleAt: Instant | null;
  createdAt: Instant;
}

interface DebtsTable extends OwnedRow, DebtFields {
  id: Generated<string>;
  parentSeriesId: string | null;
  receiptId: string | null;
  paidMinor: GeneratedAlways<number>;
  outstandingMinor: GeneratedAlways<number>;
  status: DebtStatus;
  activatesAt: Instant | null;
  failedChannels: Generated<Channel[]>;
  nextReminderAt: Instant | null;
  intervalStartAt: Instant | null;
  lastManualReminderAt: Instant | null;
  viewToken: string;
  lastViewedAt: Instant | null;
  lastViewPushAt: Instant | null;
  claimedAt: Instant | null;
  claimedAmountMinor: number | null;
  claimMessage: string | null;
  claimAlertAt: Instant | null;
  promisedDate: CalendarDate | null;
  firstPromisedDate: CalendarDate | null;
  disputedAt: Instant | null;
  disputeMessage: string | null;
  lastDisputedAt: Instant | null;
  createdAt: Instant;
  updatedAt: Instant;
}

interface PaymentsTable extends OwnedRow, Omit<Payment, 'id'> {
  id: Generated<string>;
}

interface AuditEventsTable extends OwnedRow, Balance {
  id: GeneratedAlways<number>;
  debtId: string;
  debtorId: string;
  type: AuditEventType;
  actor: AuditEvent['actor'];
  at: Instant;
  detail: string | null;
}

interface NotificationsTable extends OwnedRow {
  id: GeneratedAlways<number>;
  debtId: string;
  type: NotificationType;
  title: string;
  body: string;
  createdAt: Instant;
}

interface RecipientsTable extends OwnedRow {
  id: Generated<string>;
  channel: Channel;
  addressHash: Buffer;
  unsubscribeToken: string;
  language: Language | null;
  optedOutAt: Instant | null;
}

interface DailyMessageCountsTable extends OwnedRow {
  recipientId: string;
  localDate: CalendarDate;
  messageCount: number;
}

interface DeliveriesTable extends OwnedRow {
  id: GeneratedAlways<number>;
  debtId: string;
  debtorId: string;
  channel: Channel;
  sendAt: Instant;
  isImmediate: boolean;
  isRetry: Generated<boolean>;
  deferral: Debt['reminderDeferral'];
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

interface AttachmentsTable extends OwnedRow, Omit<Attachment, 'id'> {
  id: Generated<string>;
}

interface ReceiptsTable extends Omit<AttachmentsTable, 'debtId' | 'createdAt'> {
  items: JSONColumnType<ReceiptItem[]>;
  totalMinor: number | null;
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
  debtResponses: Debt;
  payments: PaymentsTable;
  auditEvents: AuditEventsTable;
  notifications: NotificationsTable;
  recipients: RecipientsTable;
  dailyMessageCounts: DailyMessageCountsTable;
  deliveries: DeliveriesTable;
  reminders: RemindersTable;
  attachments: AttachmentsTable;
  receipts: ReceiptsTable;
  fileCleanups: FileCleanupsTable;
  lenderBalances: OwnedRow & Balance;
  debtorBalances: OwnedRow & Balance & { debtorId: string };
  recordChanges: RecordChangesTable;
  rateCache: RateCacheTable;
}
