import type { SeedAccount, SeedDebt, SeedEvent, SeedGroup } from './seedTypes';

export const TEST_PASSWORD = 'dueleaf-dev';

// The phone numbers are in the ranges that Ofcom and the NANP reserve for fiction.
const MAYA = { name: 'Maya Okafor', email: 'maya.okafor@example.com', phone: '+442079460123' };
const JONAS = { name: 'Jonas Lindqvist', email: 'jonas@example.com' };
const PRIYA = { name: 'Priya Raman', email: 'priya.raman@example.com', phone: '+12025550143' };
const TOMAS = { name: 'Tomás Herrera', email: 'tomas@example.com', phone: '+14155550178' };
const HANNAH = { name: 'Hannah Becker', email: 'hannah.becker@example.com' };
const KENJI = { name: 'Kenji Mori', email: 'kenji.mori@example.com', phone: '+12125550119' };
const GRACE = { name: 'Grace Whitfield', phone: '+13125550164' };
const SAM = { name: 'Sam Carter', email: 'sam.carter@example.com' };
const DAD = { name: 'Dad' };

const FREE_DEBTS: SeedDebt[] = [
  {
    debtor: HANNAH,
    fields: { title: 'Birthday dinner', amountMinor: 4650, currency: 'EUR' },
    days: { created: -34, due: -20 },
    events: [
      { day: -33, action: 'view' },
      { day: -26, action: 'claim' },
      { day: -25, action: 'confirm' },
    ],
  },
  {
    debtor: JONAS,
    fields: {
      title: 'Festival tickets',
      amountMinor: 18_000,
      currency: 'EUR',
      notes: 'Two weekend passes. A bank transfer or cash is fine.',
    },
    days: { created: -27, due: -6 },
    events: [
      { day: -19, action: 'view' },
      { day: -12, action: 'pay', amountMinor: 6000, note: 'Cash' },
      { day: -5, action: 'view' },
    ],
  },
  {
    debtor: TOMAS,
    fields: { title: 'Taxi from the airport', amountMinor: 2400, currency: 'EUR' },
    days: { created: -18, due: -4 },
    events: [{ day: -15, action: 'cancel' }],
  },
  {
    debtor: MAYA,
    fields: { title: 'Train to Edinburgh', amountMinor: 6420, currency: 'GBP' },
    days: { created: -10, due: 4 },
    events: [
      { day: -1, action: 'view' },
      { day: -1, action: 'claim', message: 'Sent it by bank transfer just now. Thanks again!' },
    ],
  },
  {
    debtor: HANNAH,
    fields: { title: 'Groceries', amountMinor: 3785, currency: 'EUR', reminderIntervalDays: 3 },
    days: { created: -4, due: 10 },
    events: [
      { day: -3, action: 'view' },
      { day: -3, action: 'acknowledge' },
    ],
  },
  {
    debtor: TOMAS,
    fields: { title: 'Ski cabin deposit', amountMinor: 25_000, currency: 'CHF' },
    days: { created: -2, start: 6, due: 30 },
  },
];

const PRO_DEBTS: SeedDebt[] = [
  {
    debtor: PRIYA,
    fields: { title: 'Rent share', amountMinor: 72_500, currency: 'USD', recurrence: 'monthly' },
    days: { created: -36, due: -26 },
    events: [
      { day: -35, action: 'view' },
      { day: -30, action: 'claim', message: 'Paid from my checking account.' },
      { day: -30, action: 'confirm' },
    ],
  },
  {
    debtor: TOMAS,
    fields: {
      title: 'Car repair',
      amountMinor: 124_000,
      currency: 'USD',
      channels: ['email', 'sms'],
      reminderIntervalDays: 14,
      notes: 'New clutch and front brake pads.',
    },
    days: { created: -40, due: -9 },
    events: [
      { day: -38, action: 'view' },
      { day: -24, action: 'pay', amountMinor: 40_000 },
      { day: -11, action: 'view' },
      { day: -11, action: 'promise', delayDays: 18 },
    ],
  },
  {
    debtor: HANNAH,
    fields: { title: 'Conference hotel', amountMinor: 31_200, currency: 'EUR' },
    days: { created: -29, due: -8 },
    events: [
      { day: -21, action: 'view' },
      { day: -20, action: 'mark-paid' },
    ],
  },
  {
    debtor: JONAS,
    fields: { title: 'Camera lens', amountMinor: 190_000, currency: 'SEK' },
    days: { created: -22, due: 8 },
    events: [{ day: -17, action: 'cancel' }],
  },
  {
    debtor: KENJI,
    fields: { title: 'Ryokan in Hakone', amountMinor: 38_000, currency: 'JPY' },
    days: { created: -16, due: 5 },
    events: [
      { day: -1, action: 'view' },
      { day: -1, action: 'claim', message: 'Wired it this morning. It may take two days.' },
    ],
  },
  {
    debtor: GRACE,
    fields: {
      title: 'Tennis court',
      amountMinor: 2250,
      currency: 'USD',
      channels: ['sms'],
      recurrence: 'biweekly',
    },
    days: { created: -9, due: 3 },
  },
  {
    debtor: MAYA,
    fields: {
      title: 'Theatre tickets',
      amountMinor: 8900,
      currency: 'GBP',
      reminderIntervalDays: 3,
    },
    days: { created: -7, due: 14 },
    events: [
      { day: -2, action: 'view' },
      { day: -2, action: 'dispute', message: 'I think my seat was £79, not £89. Could you check?' },
    ],
  },
  {
    debtor: HANNAH,
    fields: { title: 'Lisbon apartment', amountMinor: 42_000, currency: 'EUR' },
    days: { created: -3, start: 12, due: 40 },
  },
  {
    debtor: JONAS,
    fields: {
      title: 'Moving costs',
      amountMinor: 300_000,
      currency: 'USD',
      reminderMessage: 'Thanks for keeping up with this!',
    },
    days: { created: -42, due: -12 },
    monthlyInstallmentMinor: 25_000,
    events: [
      { day: -41, action: 'view' },
      { day: -41, action: 'acknowledge' },
      { day: -12, action: 'pay', amountMinor: 25_000 },
    ],
  },
  {
    debtor: DAD,
    fields: {
      title: 'New phone',
      amountMinor: 34_900,
      currency: 'USD',
      channels: [],
      remindersPaused: true,
    },
    days: { created: -14, due: 16 },
  },
];

function buildFlatmateDebt(
  title: string,
  amountMinor: number,
  day: number,
  events?: SeedEvent[],
): SeedDebt {
  return {
    debtor: SAM,
    fields: { title, amountMinor, currency: 'USD' },
    days: { created: day, due: day + 14 },
    events,
  };
}

const FLATMATE_DEBTS = [
  buildFlatmateDebt('Pizza night', 1450, -31),
  buildFlatmateDebt('Cleaning supplies', 875, -28),
  buildFlatmateDebt('Electricity', 6130, -23, [
    { day: -13, action: 'lump-sum', amountMinor: 6000, note: 'Bank transfer' },
  ]),
  buildFlatmateDebt('Internet', 3000, -18, [
    {
      day: -4,
      action: 'lump-sum',
      amountMinor: 1200,
      kind: 'offset',
      note: 'Paid for my cinema ticket',
    },
  ]),
  buildFlatmateDebt('Groceries', 2640, -8),
  buildFlatmateDebt('Coffee beans', 950, -2),
];

const LAKE_HOUSE_GROUP: SeedGroup = {
  title: 'Lake house weekend',
  currency: 'USD',
  shares: [
    {
      debtor: { name: 'Aisha Bello', email: 'aisha@example.com' },
      amountMinor: 13_500,
      paidMinor: 13_500,
    },
    {
      debtor: { name: 'Marco Conti', email: 'marco@example.com' },
      amountMinor: 27_000,
      paidMinor: 10_000,
    },
    {
      debtor: { name: 'Nora Haddad', email: 'nora@example.com' },
      amountMinor: 13_500,
      paidMinor: 0,
    },
  ],
};

export const SEED_ACCOUNTS: SeedAccount[] = [
  {
    email: 'free@example.com',
    plan: 'free',
    profile: {
      displayName: 'Lena Fischer',
      homeCurrency: 'EUR',
      timeZone: 'Europe/Berlin',
      locale: 'en-GB',
    },
    paymentMethods: [
      {
        type: 'bank_transfer',
        accountHolder: 'Lena Fischer',
        iban: 'DE89370400440532013000',
        bic: null,
      },
      { type: 'paypal', handle: 'dueleaf-example' },
    ],
    debts: FREE_DEBTS,
    groups: [],
  },
  {
    email: 'pro@example.com',
    plan: 'pro',
    profile: {
      displayName: 'Daniel Reyes',
      homeCurrency: 'USD',
      timeZone: 'America/New_York',
      locale: 'en-US',
    },
    paymentMethods: [
      { type: 'venmo', handle: 'dueleaf-example' },
      { type: 'other', text: 'Cash is fine too.' },
    ],
    debts: [...PRO_DEBTS, ...FLATMATE_DEBTS],
    groups: [LAKE_HOUSE_GROUP],
  },
];
