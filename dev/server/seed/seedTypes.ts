import type {
  CreateDebtorRequest,
  DebtFields,
  LenderStatusAction,
  PaymentKind,
  PaymentMethod,
  Plan,
  Profile,
} from '@dueleaf/domain';

/** Each `day` is relative to the day of seeding: -7 is a week before it. */
export type SeedEvent = { day: number } & (
  | { action: LenderStatusAction | 'view' | 'acknowledge' }
  | { action: 'claim'; message?: string }
  | { action: 'dispute'; message: string }
  | { action: 'promise'; delayDays: number }
  | { action: 'pay'; amountMinor: number; note?: string }
  | { action: 'lump-sum'; amountMinor: number; kind?: PaymentKind; note?: string }
);

export interface SeedDebt {
  debtor: CreateDebtorRequest;
  fields: Pick<DebtFields, 'title' | 'amountMinor' | 'currency'> & Partial<DebtFields>;
  days: { created: number; start?: number; due: number };
  /** Adds a plan whose first installment is due on `days.due`. */
  monthlyInstallmentMinor?: number;
  events?: SeedEvent[];
}

/** A split bill. Its debtors have no other debt. */
export interface SeedGroup extends Pick<DebtFields, 'title' | 'currency'> {
  shares: { debtor: CreateDebtorRequest; amountMinor: number; paidMinor: number }[];
}

export interface SeedAccount {
  email: string;
  plan: Plan;
  profile: Profile;
  paymentMethods: PaymentMethod[];
  debts: SeedDebt[];
  groups: SeedGroup[];
}
