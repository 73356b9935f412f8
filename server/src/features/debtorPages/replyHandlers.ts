import {
  ApiError,
  applyAcknowledgement,
  applyClaimRequest,
  applyClaimWithdrawal,
  applyDispute,
  applyPromise,
  type Changes,
  checkExpectedValues,
  getChannelAddress,
  listChangedFields,
} from '@dueleaf/domain';

import type { DebtLink, PageLink } from './linkRepository';
import { listPageEvents, type PageEvent } from './pageEventRepository';
import { listReminderChannels } from './reminderState';
import {
  FormError,
  parseClaimedAmount,
  parseMessage,
  parsePromisedDate,
  type ReplyForm,
  type ShownValues,
} from './replyForm';
import { setOptOut } from './setOptOut';
import type { LenderTransaction } from '../../database/lenderTransaction';
import { getDebtor } from '../debts/repositories/debtorRepository';
import { listClaimedDebts } from '../debts/repositories/debtRepository';
import { saveChanges } from '../debts/saveChanges';
import { upsertRecipient } from '../reminders/recipientRepository';

export interface Reply<Link extends PageLink> {
  /** Loaded under the lender's lock. */
  link: Link;
  form: ReplyForm;
  expected: ShownValues;
}

/** Stores a reply, or throws the reason for its refusal. A duplicate succeeds and stores nothing. */
export type ReplyHandler<Link extends PageLink> = (
  transaction: LenderTransaction,
  reply: Reply<Link>,
) => Promise<void>;

/** Claims over the link's debts in `form.currency`, which is optional if they have one currency. */
export async function submitClaim(
  transaction: LenderTransaction,
  { link, form, expected }: Reply<PageLink>,
): Promise<void> {
  const debts = link.debts.filter((debt) => !form.currency || debt.currency === form.currency);
  const [currency, ...otherCurrencies] = new Set(debts.map((debt) => debt.currency));
  if (!currency || otherCurrencies.length > 0) {
    throw new ApiError('invalid_input', "currency must be the currency of one of the page's debts");
  }

  const amountMinor = parseClaimedAmount(form, expected.currency ?? currency, link.locale);
  const request = { amountMinor, message: parseMessage(form), expected };
  await saveChanges(transaction, applyClaimRequest(debts, request, transaction));
}

/** Without `claimedAt`, it checks the latest claim. `events` are newest first. */
function wasClaimWithdrawn(events: PageEvent[], { claimedAt }: ShownValues): boolean {
  const claimEvents = events.filter(
    ({ type }) => type === 'claimed_paid' || type === 'claim_withdrawn',
  );
  const claim = claimEvents.find(
    ({ type, at }) => type === 'claimed_paid' && (!claimedAt || at === claimedAt),
  );
  if (!claim) {
    return false;
  }

  const laterEvents = claimEvents.slice(0, claimEvents.indexOf(claim));
  return laterEvents.findLast(({ debtId }) => debtId === claim.debtId)?.type === 'claim_withdrawn';
}

export async function withdrawClaim(
  transaction: LenderTransaction,
  { link, expected }: Reply<PageLink>,
): Promise<void> {
  const claimedDebt = link.debts.find(
    (debt) =>
      debt.status === 'claimed' && listChangedFields<ShownValues>(debt, expected).length === 0,
  );

  if (claimedDebt) {
    const claimedDebts = await listClaimedDebts(transaction, link.debtorId);
    await saveChanges(transaction, applyClaimWithdrawal(claimedDebt, claimedDebts, transaction));
  } else if (!wasClaimWithdrawn(await listPageEvents(transaction, link.debts), expected)) {
    throw new ApiError(
      'invalid_status',
      'withdraw-claim requires a claim with the expected values',
    );
  }
}

/** A duplicate has no `events`. It skips the comparison, because its first copy changed `debt`. */
async function saveUnlessDuplicate(
  transaction: LenderTransaction,
  { link, expected }: Reply<DebtLink>,
  changes: Changes,
): Promise<void> {
  if (changes.events) {
    checkExpectedValues(link.debts[0], expected);
    await saveChanges(transaction, changes);
  }
}

export async function submitPromise(
  transaction: LenderTransaction,
  reply: Reply<DebtLink>,
): Promise<void> {
  const changes = applyPromise(reply.link.debts[0], parsePromisedDate(reply.form), transaction);
  await saveUnlessDuplicate(transaction, reply, changes);
}

export async function submitDispute(
  transaction: LenderTransaction,
  reply: Reply<DebtLink>,
): Promise<void> {
  const message = parseMessage(reply.form);
  if (!message) {
    throw new FormError('message', 'message_missing');
  }

  const changes = applyDispute(reply.link.debts[0], message, transaction);
  await saveUnlessDuplicate(transaction, reply, changes);
}

export async function acknowledgeDebt(
  transaction: LenderTransaction,
  { link, expected }: Reply<DebtLink>,
): Promise<void> {
  const [debt] = link.debts;
  const changes = applyAcknowledgement(debt, transaction);
  checkExpectedValues(debt, expected);
  await saveChanges(transaction, changes);
}

/** Opts out the debtor's address on each channel that the link's open debts use. */
export async function stopReminders(
  transaction: LenderTransaction,
  { link }: Reply<PageLink>,
): Promise<void> {
  const channels = listReminderChannels(link.debts);
  if (channels.length === 0) {
    throw new ApiError('invalid_status', 'stop-reminders requires an open debt with a channel');
  }

  const debtor = await getDebtor(transaction, link.debtorId);
  for (const channel of channels) {
    const address = getChannelAddress(debtor, channel);
    if (address) {
      const recipient = await upsertRecipient(transaction, channel, address, debtor.language);
      await setOptOut(transaction, recipient, true);
    }
  }
}
