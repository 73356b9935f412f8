import { formatAmount, listInstallments } from '@dueleaf/domain';

import { buildDebt } from '../../../../../test/records';
import { createI18n } from '../../../../shared/i18n/createI18n';
import { createDebtFormValues, getDefaultDebtFields } from '../debtFormValues';
import { describeSchedule, listProgressSegments } from '../installmentDisplay';
import { createPlanFormValues, getReplacementFirstDate } from '../planFormValues';
import { validateDebtForm } from '../validateDebtForm';

const TODAY = '2027-02-01';
const DEBTOR_ID = '0b0e6f52-3c1d-4a57-9d3e-5a2f8c7b1e64';
const { t } = createI18n();

function listLoanInstallments(amountMinor, fields = {}) {
  const installmentPlan = { amountMinor, cadence: 'monthly', firstDueDate: '2027-03-01' };
  return listInstallments(buildDebt({ amountMinor: 300_000, installmentPlan, ...fields }));
}

function validateLoan(planValues) {
  const fields = {
    ...getDefaultDebtFields(TODAY, 'EUR'),
    debtorId: DEBTOR_ID,
    title: 'Car',
    amountMinor: 300_000,
  };
  const values = createDebtFormValues(fields, 'en', TODAY);

  return validateDebtForm(
    { ...values, plan: { ...values.plan, isEnabled: true, ...planValues } },
    {
      debtors: { [DEBTOR_ID]: { email: 'ana@example.com' } },
      locale: 'en',
      t,
      submittedDate: TODAY,
    },
  );
}

it.each([
  [25_000, '12 × €250.00, the last on 2028-02-01'],
  [40_000, '7 × €400.00, then €200.00 on 2027-10-01'],
  [500_000, 'One payment of €3,000.00 on 2027-03-01'],
])('describes installments of %i minor units as "%s"', (amountMinor, expectedText) => {
  const formatMoney = (amount, currency) => formatAmount(amount, currency, 'en');

  const text = describeSchedule(listLoanInstallments(amountMinor), 'EUR', {
    formatMoney,
    formatDay: String,
    t,
  });

  expect(text).toBe(expectedText);
});

it('draws 360 installments in 24 segments', () => {
  const installments = listLoanInstallments(1000, { amountMinor: 360_000 });

  expect(listProgressSegments(installments, 24, TODAY)).toHaveLength(24);
});

it('rounds the amount of each installment up when their number is given', () => {
  const { values } = validateLoan({ basis: 'count', countText: '7' });

  expect(values.installmentPlan.amountMinor).toBe(42_858);
});

it.each([
  [{ amountText: '' }, 'amountText', 'Enter an amount.'],
  [
    { amountText: '0.01' },
    'amountText',
    'A plan can have up to 360 instalments. Make each one larger.',
  ],
  [{ basis: 'count', countText: '361' }, 'countText', 'Enter a whole number from 1 to 360.'],
  [
    { amountText: '250', firstDueDate: '2027-01-31' },
    'firstDueDate',
    'Choose a due date on or after the start date or, if given, the loan date.',
  ],
])('refuses the plan %j', (planValues, field, expectedMessage) => {
  expect(validateLoan(planValues).errors.plan[field].message).toBe(expectedMessage);
});

it.each([
  [{ amountText: '200' }, '2027-03-01'],
  [{ cadence: 'weekly' }, '2027-03-01'],
  [{ basis: 'count' }, '2027-03-01'],
  [{ amountText: '200', firstDueDate: '2027-03-15' }, '2027-03-15'],
  [{ amountText: '250', firstDueDate: '2027-03-01' }, '2026-12-01'],
])('starts a plan with 3 covered installments, edited to %j, on %s', (edits, expectedDate) => {
  const debt = buildDebt({
    amountMinor: 300_000,
    outstandingMinor: 225_000,
    installmentPlan: { amountMinor: 25_000, cadence: 'monthly', firstDueDate: '2026-12-01' },
  });
  const values = { ...createPlanFormValues(debt, 'en', TODAY), ...edits };

  expect(getReplacementFirstDate(values, debt, 'en')).toBe(expectedDate);
});
