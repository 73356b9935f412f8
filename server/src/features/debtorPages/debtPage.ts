import {
  type CalendarDate,
  type Debt,
  findNextInstallment,
  getClaimableAmounts,
  getMaxPromisedDate,
  getPayableMinor,
  groupPayments,
  isActionLimitReached,
  isolateText,
  isOpenStatus,
  listInstallments,
  pickFields,
} from '@dueleaf/domain';

import { formatDebtValues, getStatusLabel } from './debtSummary';
import type { DebtLink } from './linkRepository';
import type { PageOptions } from './linkRoutes';
import { buildInstallmentRow, buildPaymentRow, listReplyRows, type ListRow } from './listRows';
import { findCurrentAnswer, type PageContent } from './pageContent';
import { buildPaymentCard } from './paymentCard';
import { MAX_MESSAGE_LENGTH, type ReplyAction, type ShownValues } from './replyForm';
import { renderPage } from '../../http/pages';

const MAX_PAGE_BYTES = 30_000;

/** Rows per list on the debt's page. The first count with which it fits `MAX_PAGE_BYTES` is used. */
const EXCERPT_ROW_COUNTS = [12, 6, 3, 1, 0];

/** Rows per page of a whole list. A reply can have a message of `MAX_MESSAGE_LENGTH`. */
const LIST_PAGE_SIZES = { installments: 60, payments: 60, replies: 6 };
type ListName = keyof typeof LIST_PAGE_SIZES;

function isListName(name = ''): name is ListName {
  return Object.hasOwn(LIST_PAGE_SIZES, name);
}

/** Returns the values that each form carries, or false for a form that the page does not offer. */
function buildForms(
  debt: Debt,
  today: CalendarDate,
): Partial<Record<ReplyAction, ShownValues | false>> {
  const isOpen = isOpenStatus(debt.status);
  const isActive = debt.status === 'active';
  return {
    claim: isActive && getClaimableAmounts([debt], today),
    'withdraw-claim':
      debt.status === 'claimed' && pickFields(debt, ['claimedAt', 'claimedAmountMinor']),
    promise: isActive && pickFields(debt, ['currency', 'outstandingMinor', 'firstPromisedDate']),
    dispute: isOpen && pickFields(debt, ['currency', 'outstandingMinor', 'disputedAt']),
    acknowledge:
      isOpen &&
      !debt.acknowledgedAt &&
      pickFields(debt, ['currency', 'amountMinor', 'planVersion']),
  };
}

function renderListPage(
  link: DebtLink,
  listName: ListName,
  rows: ListRow[],
  { page, isPreview }: PageOptions,
): string {
  const pageSize = LIST_PAGE_SIZES[listName];
  const pageCount = Math.ceil(rows.length / pageSize);
  const pageNumber = Math.max(Math.min(Number.parseInt(page ?? '', 10) || 1, pageCount), 1);

  return renderPage('list', link.locale, {
    path: link.path,
    debt: link.debts[0],
    isPreview,
    listName,
    pageNumber,
    pageCount,
    rows: rows.slice((pageNumber - 1) * pageSize, pageNumber * pageSize),
  });
}

export async function renderDebtPage(
  content: PageContent<DebtLink>,
  options: PageOptions,
): Promise<string> {
  const { link, payments, reminderState, today } = content;
  const { path, lender, locale } = link;
  const [debt] = link.debts;

  const installments = isOpenStatus(debt.status) ? listInstallments(debt) : [];
  const lists: Record<ListName, ListRow[]> = {
    installments: installments.map((installment) => buildInstallmentRow(installment, content)),
    payments: groupPayments(payments)
      .reverse()
      .map((payment) => buildPaymentRow(payment, locale)),
    replies: listReplyRows(content),
  };
  if (isListName(options.list)) {
    return renderListPage(link, options.list, lists[options.list], options);
  }

  const { title, currency } = debt;
  const data = {
    ...options,
    path,
    debt,
    lists,
    reminderState,
    values: {
      ...formatDebtValues(content),
      lenderName: isolateText(lender.displayName),
      maxLength: MAX_MESSAGE_LENGTH,
    },
    statusLabel: getStatusLabel(debt, payments, today),
    isOpen: isOpenStatus(debt.status),
    answer: findCurrentAnswer(content),
    forms: buildForms(debt, today),
    limitedActions: (['claim', 'promise', 'dispute'] as const).filter((action) =>
      isActionLimitReached(debt, action, today),
    ),
    nextInstallmentIndex: findNextInstallment(debt)?.index,
    promiseRange: { min: today, max: getMaxPromisedDate(today) },
    paymentCard: await buildPaymentCard(link, {
      title,
      currency,
      amountMinor: getPayableMinor(debt, today),
    }),
  };

  let html = '';
  for (const rowCount of EXCERPT_ROW_COUNTS) {
    html = renderPage('debt', locale, { ...data, rowCount });
    if (Buffer.byteLength(html) < MAX_PAGE_BYTES) {
      break;
    }
  }
  return html;
}
