import { describe, expect, it } from 'vitest';

import { previewFile } from '../../../../test/importPreviews';

function buildAmountFile(...amounts: string[]) {
  return ['Name;Amount', ...amounts.map((amount) => `Ana;${amount}`)].join('\n');
}

function buildDateFile(...dates: string[]) {
  return ['Name;Amount;Due date', ...dates.map((date) => `Ana;5;${date}`)].join('\n');
}

describe('amounts', () => {
  it.each([
    ['1.250,50 €', 125050, 'EUR'],
    ['1\u202F250,5', 125050, 'EUR'],
    ["CHF 1'250.–", 125000, 'CHF'],
    ['£.50', 50, 'GBP'],
    ['US$ 1,250,000', 125000000, 'USD'],
    ['₹1,25,000/-', 12500000, 'INR'],
    ['500 jpy', 500, 'JPY'],
    ['0,125 KWD', 125, 'KWD'],
    ['1250.125 KWD', 1250125, 'KWD'],
    ['₹१२५', 12500, 'INR'],
  ])('reads %s', async (text, amountMinor, currency) => {
    expect((await previewFile(buildAmountFile(text))).rows).toMatchObject([
      { amountMinor, currency },
    ]);
  });

  it('takes the decimal separator from another row', async () => {
    expect((await previewFile(buildAmountFile('1.250', '7,50'))).rows[0].amountMinor).toBe(125000);
  });

  it('asks once for a decimal separator that no row determines', async () => {
    expect(await previewFile(buildAmountFile('1.250', '2.500', '30'))).toMatchObject({
      questions: [{ field: 'decimalSeparator', options: ['.', ','], sample: '1.250' }],
      rows: [],
    });
  });

  it.each([
    ['.', 125],
    [',', 125000],
  ] as const)('reads 1.250 with the answer %j', async (decimalSeparator, amountMinor) => {
    const { rows } = await previewFile(buildAmountFile('1.250'), { decimalSeparator });

    expect(rows).toMatchObject([{ amountMinor }]);
  });

  it('subtracts what is paid', async () => {
    const { rows } = await previewFile('Name,Amount,Paid\nAna,50,20\nBen,50,no');

    expect(rows).toMatchObject([{ amountMinor: 3000 }, { amountMinor: 5000 }]);
  });
});

describe('currencies', () => {
  it.each([
    ['Amount (USD)', 'USD'],
    ['Betrag in CHF', 'CHF'],
    ['£', 'GBP'],
    ['Amount TRY', 'TRY'],
    ['Amount (R)', 'ZAR'],
    ['Sum', 'EUR'],
    ['Total for all lessons', 'EUR'],
    ['Amount won', 'EUR'],
  ])('reads the header %s as %s', async (header, currency) => {
    expect((await previewFile(`Name,${header}\nAna,5`)).rows).toMatchObject([{ currency }]);
  });

  it('reads $ as a home currency that uses it', async () => {
    const { rows } = await previewFile(buildAmountFile('$5'), {}, { homeCurrency: 'MXN' });

    expect(rows).toMatchObject([{ currency: 'MXN' }]);
  });

  it('asks any other lender what $ denotes', async () => {
    expect((await previewFile(buildAmountFile('$5'))).questions).toEqual([
      { field: 'currency', options: expect.arrayContaining(['CAD', 'USD']), sample: '$' },
    ]);
  });

  it('applies the answer only to the rows with that symbol', async () => {
    const { rows } = await previewFile(buildAmountFile('$5', '7'), { currency: 'CAD' });

    expect(rows).toMatchObject([{ currency: 'CAD' }, { currency: 'EUR' }]);
  });
});

describe('dates', () => {
  it.each([
    '2027/3/20',
    '20270320',
    '2027-03-20T23:30:00Z',
    '3/20/2027 12:00 AM',
    '20.3.27',
    '20-Mar-27',
    'Saturday, March 20th, 2027',
    '20 de marzo de 2027',
    '20. März 2027',
  ])('reads %s', async (text) => {
    expect((await previewFile(buildDateFile(text))).rows).toMatchObject([
      { dueDate: '2027-03-20' },
    ]);
  });

  it('takes the order from another row', async () => {
    const { rows } = await previewFile(buildDateFile('04/05/2027', '04/25/2027'));

    expect(rows[0].dueDate).toBe('2027-04-05');
  });

  it.each([
    ['no row determines', ['04/05/2027', '06/07/2027']],
    ['the rows contradict', ['04/05/2027', '04/25/2027', '25/04/2027']],
  ])('asks once for an order that %s', async (_description, dates) => {
    expect(await previewFile(buildDateFile(...dates))).toMatchObject({
      questions: [{ field: 'dateOrder', options: ['dmy', 'mdy'], sample: '04/05/2027' }],
      rows: [],
    });
  });

  it.each([
    ['dmy', '2027-05-04'],
    ['mdy', '2027-04-05'],
  ] as const)('reads 04/05/2027 with the answer %s', async (dateOrder, dueDate) => {
    expect((await previewFile(buildDateFile('04/05/2027'), { dateOrder })).rows).toMatchObject([
      { dueDate },
    ]);
  });

  it('reads a future date as the start date', async () => {
    const { rows } = await previewFile('Name,Amount,Date\nAna,5,2027-03-02');

    expect(rows).toMatchObject([{ loanDate: null, startDate: '2027-03-02' }]);
  });
});

it.each([
  [',5,,,,', 'name_missing'],
  [`${'A'.repeat(81)},5,,,,`, 'name_too_long'],
  ['Ana,,,,,', 'amount_missing'],
  ['Ana,0,,,,', 'amount_not_positive'],
  ['Ana,-5,,,,', 'amount_not_positive'],
  ['Ana,5-,,,,', 'amount_not_positive'],
  ['Ana,(€5.00),,,,', 'amount_not_positive'],
  ['Ana,5k,,,,', 'invalid_amount'],
  ['Ana,1.2345,,,,', 'too_many_decimals'],
  ['Ana,99999999999,,,,', 'amount_too_large'],
  ['Ana,5,BTC,,,', 'unknown_currency'],
  ['Ana,£5,EUR,,,', 'currency_mismatch'],
  ['Ana,5,,2027-02-30,,', 'invalid_date'],
  ['Ana,5,,2027-02-02,2027-02-01,', 'due_date_too_early'],
  ['Ana,5,,,,Bezahlt', 'already_paid'],
  ['Ana,5,,,,cancelled', 'cancelled'],
  ['Ana,5,50,,,,open', 'too_many_cells'],
])('leaves out the row %s as %s', async (row, code) => {
  expect(await previewFile(`Name,Amount,Currency,Date,Due date,Status\n${row}`)).toMatchObject({
    rows: [],
    problems: [{ rowNumber: 2, code }],
  });
});

it.each([
  ['invalid_email', 'email', 'ana@', null],
  ['invalid_phone', 'phone', 'ask Ben', null],
  ['title_truncated', 'title', `a${'🍕'.repeat(50)}`, `a${'🍕'.repeat(49)}`],
  ['notes_truncated', 'notes', 'a'.repeat(2001), 'a'.repeat(2000)],
])('keeps a row with the warning %s', async (code, field, text, expectedValue) => {
  expect(await previewFile(`name,amount,${field}\nAna,5,${text}`)).toMatchObject({
    rows: [{ [field]: expectedValue }],
    warnings: [{ rowNumber: 2, code }],
  });
});
