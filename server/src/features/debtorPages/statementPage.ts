import {
  type Balance,
  type CalendarDate,
  type Currency,
  type Debt,
  formatAmount,
  formatDate,
  getAmountDueMinor,
  getArrearsMinor,
  getClaimableAmounts,
  getClaimedMinor,
  getConfirmedTotalMinor,
  getNextDueDate,
  getPayableMinor,
  groupPayments,
  isolateText,
  isUnpaidStatus,
  listConfirmedShares,
  listDebtsOfClaim,
  type Payment,
  pickFields,
  sumUnpaidDebts,
} from '@dueleaf/domain';

import { getHeadlineMinor, getStatusLabel } from './debtSummary';
import type { PageLink } from './linkRepository';
import type { PageOptions } from './linkRoutes';
import { buildPaymentRow, type ListRow } from './listRows';
import { findCurrentAnswer, type PageContent } from './pageContent';
import { buildPaymentCard, type PaymentCard } from './paymentCard';
import { MAX_MESSAGE_LENGTH, type ShownValues } from './replyForm';
import { renderPage } from '../../http/pages';
import { getTranslator } from '../../i18n/translator';
import { groupByDebtId } from '../debts/groupByDebtId';

/** The totals, ways to pay and claim form of the unpaid debts in one currency. */
interface CurrencySection {
  currency: Currency;
  /** The values for translations. An amount of 0 is null. */
  values: Record<string, string | null>;
  paymentCard: PaymentCard;
  /** The values that the claim form carries, or false if no debt is active. */
  claimForm: ShownValues | false;
}

async function buildCurrencySection(
  { link, today }: PageContent,
  { currency, amountMinor: totalMinor }: Balance,
): Promise<CurrencySection> {
  const debts = link.debts.filter(
    (debt) => isUnpaidStatus(debt.status) && debt.currency === currency,
  );
  const sumDebts = (getMinor: (debt: Debt, today: CalendarDate) => number): number =>
    debts.reduce((sumMinor, debt) => sumMinor + getMinor(debt, today), 0);
  const formatMinor = (amountMinor: number): string | null =>
    amountMinor > 0 ? formatAmount(amountMinor, currency, link.locale) : null;

  const claimedAmountsById = new Map(
    listClaims(debts)
      .flatMap((debt) => listConfirmedShares(listDebtsOfClaim(debt, debts)))
      .map(({ debt, amountMinor }) => [debt.id, amountMinor]),
  );
  const payableMinor = sumDebts((debt) =>
    getPayableMinor(
      { ...debt, claimedAmountMinor: claimedAmountsById.get(debt.id) ?? null },
      today,
    ),
  );

  const totalDueMinor = sumDebts(getAmountDueMinor);
  const claimableAmounts = getClaimableAmounts(debts, today);
  const title = (debts.length === 1 ? debts[0]?.title : debts[0]?.debtorName) ?? '';
  return {
    currency,
    values: {
      currency,
      // Selects the `_waiting` variant of a translation.
      context: debts.some(({ status }) => status === 'claimed') ? 'waiting' : null,
      totalDueAmount: formatMinor(totalDueMinor),
      remainderAmount: totalMinor > totalDueMinor ? formatMinor(totalMinor) : null,
      amount: formatMinor(claimableAmounts.amountDueMinor),
      outstandingAmount: formatMinor(claimableAmounts.outstandingMinor),
      arrearsAmount: formatMinor(
        sumDebts((debt) => (debt.status === 'active' ? getArrearsMinor(debt, today) : 0)),
      ),
    },
    paymentCard: await buildPaymentCard(link, {
      title,
      currency,
      amountMinor: payableMinor,
    }),
    claimForm: claimableAmounts.outstandingMinor > 0 && claimableAmounts,
  };
}

/** Returns one debt per waiting claim, although a claim can cover several. */
function listClaims(debts: readonly Debt[]): Debt[] {
  const debtsByClaim = new Map(
    debts
      .filter(({ status }) => status === 'claimed')
      .map((debt) => [
        debt.claimTotalMinor
          ? `${debt.claimedAt} ${debt.claimTotalMinor} ${debt.currency}`
          : debt.id,
        debt,
      ]),
  );

  return [...debtsByClaim.values()];
}

function listWaitingClaims({ debts, locale }: PageLink): object[] {
  return listClaims(debts).map((debt) => {
    const excessMinor =
      getClaimedMinor(debt) - getConfirmedTotalMinor(listDebtsOfClaim(debt, debts));
    return {
      claimedAmount: formatAmount(getClaimedMinor(debt), debt.currency, locale),
      excessAmount: excessMinor > 0 && formatAmount(excessMinor, debt.currency, locale),
      message: debt.claimMessage,
      expected: pickFields(debt, ['currency', 'claimedAt', 'claimedAmountMinor']),
    };
  });
}

function buildDebtRow(
  debt: Debt,
  payments: Payment[],
  { link: { locale }, today }: PageContent,
): ListRow {
  const t = getTranslator(locale);
  const formatMinor = (amountMinor: number): string =>
    formatAmount(amountMinor, debt.currency, locale);
  const statusLabel = getStatusLabel(debt, payments, today);
  const headlineMinor = getHeadlineMinor(debt, today);

  const captions: string[] = [t(`page.debt.statuses.${statusLabel}`)];
  if (isUnpaidStatus(debt.status)) {
    const date = formatDate(getNextDueDate(debt), locale, 'medium');
    captions.push(t(debt.installmentPlan ? 'statement.installmentDue' : 'statement.due', { date }));
    if (headlineMinor < debt.amountMinor) {
      captions.push(
        t('statement.remainder', {
          outstandingAmount: formatMinor(debt.outstandingMinor),
          totalAmount: formatMinor(debt.amountMinor),
        }),
      );
    }
  }

  return {
    title: debt.title,
    captions,
    amount: formatMinor(headlineMinor),
    isOverdue: statusLabel === 'overdue',
    url: `/d/${debt.viewToken}`,
  };
}

function buildLists(
  content: PageContent,
): Record<'unpaidDebts' | 'payments' | 'closedDebts', ListRow[]> {
  const { debts, locale } = content.link;
  const titlesByDebtId = new Map(debts.map((debt) => [debt.id, isolateText(debt.title)]));
  const paymentsByDebtId = groupByDebtId(content.payments);
  // A lump sum lists its debts in the order of its payments.
  const orderedPayments = debts.flatMap((debt) => paymentsByDebtId.get(debt.id) ?? []);
  const buildRow = (debt: Debt): ListRow =>
    buildDebtRow(debt, paymentsByDebtId.get(debt.id) ?? [], content);

  return {
    unpaidDebts: debts.filter(({ status }) => isUnpaidStatus(status)).map(buildRow),
    payments: groupPayments(orderedPayments)
      .reverse()
      .map((lumpSum) => {
        const row = buildPaymentRow(lumpSum, locale);
        const titles = lumpSum.payments.map(({ debtId }) => titlesByDebtId.get(debtId));
        return { ...row, captions: [...row.captions, titles.join(', ')] };
      }),
    closedDebts: debts.filter(({ status }) => !isUnpaidStatus(status)).map(buildRow),
  };
}

export async function renderStatementPage(
  content: PageContent,
  options: PageOptions,
): Promise<string> {
  const { link, reminderState } = content;
  const balances = sumUnpaidDebts(link.debts);

  return renderPage('statement', link.locale, {
    ...options,
    path: link.path,
    reminderState,
    values: { lenderName: isolateText(link.lender.displayName), maxLength: MAX_MESSAGE_LENGTH },
    answer: findCurrentAnswer(content),
    sections: await Promise.all(balances.map((balance) => buildCurrencySection(content, balance))),
    waitingClaims: listWaitingClaims(link),
    lists: buildLists(content),
  });
}
