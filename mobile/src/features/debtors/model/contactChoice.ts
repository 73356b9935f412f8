import type { DebtorFields } from '@dueleaf/domain';

import { findMatchingDebtor, hasSameName } from './findMatchingDebtor';
import type { AddressBookEntry } from '../../../shared/services/AddressBook';

export interface ContactChoice {
  contact: AddressBookEntry;
  fields: DebtorFields;
  /** The lender's answer about a debtor of the same name. Undefined until answered. */
  isSamePerson?: boolean;
}

export interface ChoiceMatch<Candidate = DebtorFields> {
  debtor: Candidate;
  /** False if only the name matches, in which case the lender decides `isSamePerson`. */
  isCertain: boolean;
  isSamePerson: boolean;
}

function hasConflictingAddress(
  { email, phone }: DebtorFields,
  { emails, phones }: AddressBookEntry,
): boolean {
  return (
    (email !== null && emails.length > 0 && !emails.includes(email)) ||
    (phone !== null && phones.length > 0 && !phones.includes(phone))
  );
}

/**
 * Returns the debtor that `choice` may duplicate. For a match by name only, `isSamePerson`
 * defaults to true unless an address differs.
 */
export function matchChoice<Candidate extends DebtorFields>(
  debtors: readonly Candidate[],
  { contact, isSamePerson }: ContactChoice,
): ChoiceMatch<Candidate> | undefined {
  const matchingDebtor = findMatchingDebtor(debtors, contact);
  if (matchingDebtor) {
    return { debtor: matchingDebtor, isCertain: true, isSamePerson: true };
  }

  const sameNameDebtors = debtors.filter((debtor) => hasSameName(debtor, contact));
  const compatibleDebtor = sameNameDebtors.find(
    (debtor) => !hasConflictingAddress(debtor, contact),
  );
  const debtor = compatibleDebtor ?? sameNameDebtors[0];
  return (
    debtor && {
      debtor,
      isCertain: false,
      isSamePerson: isSamePerson ?? debtor === compatibleDebtor,
    }
  );
}

/** Matches each choice against `debtors` and the earlier `choices`. The keys are contact ids. */
export function matchChoices(
  debtors: readonly DebtorFields[],
  choices: readonly ContactChoice[],
): Map<string, ChoiceMatch> {
  const candidates = [...debtors];
  const matchesById = new Map<string, ChoiceMatch>();

  for (const choice of choices) {
    const match = matchChoice(candidates, choice);
    if (match) {
      matchesById.set(choice.contact.id, match);
    }
    if (match?.isSamePerson) {
      const addresses = getMissingAddresses(match.debtor, choice.fields);
      candidates[candidates.indexOf(match.debtor)] = { ...match.debtor, ...addresses };
    } else {
      candidates.push(choice.fields);
    }
  }
  return matchesById;
}

/** Returns the addresses of `fields` that are null in `debtor`. */
export function getMissingAddresses(
  debtor: DebtorFields,
  { email, phone }: DebtorFields,
): { email?: string; phone?: string } {
  return {
    ...(debtor.email === null && email !== null && { email }),
    ...(debtor.phone === null && phone !== null && { phone }),
  };
}
