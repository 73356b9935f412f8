import type { Debt } from '@dueleaf/domain';
import { useState } from 'react';
import { type Control, useForm, useWatch } from 'react-hook-form';

import { formatInitialAmountText } from '../../../shared/forms/amountText';
import { useInputLocale } from '../../../shared/i18n/useInputLocale';
import type { WriteOfType } from '../../../shared/offline/queue/writes';
import {
  type EnteredAllocation,
  readAllocation,
  type ShareTexts,
} from '../model/enteredAllocation';

export interface AllocationState extends EnteredAllocation {
  /** Whether the lender enters the shares. Otherwise they follow the amount. */
  isCustom: boolean;
  control: Control<{ shareTexts: ShareTexts }>;
  startEditing: () => void;
  resetShares: () => void;
}

/** Returns a text for each of `debts`, which is empty if it has no share. */
function formatShareTexts(
  debts: readonly Debt[],
  shares: { debtId: string; amountMinor: number }[],
  locale: string,
): ShareTexts {
  const amountsByDebtId = new Map(shares.map(({ debtId, amountMinor }) => [debtId, amountMinor]));
  return Object.fromEntries(
    debts.map(({ id, currency }) => [
      id,
      formatInitialAmountText(amountsByDebtId.get(id) ?? 0, currency, locale),
    ]),
  );
}

/** Allocates `amountMinor` over `debts`, which share a currency. */
export function useAllocation(
  debts: Debt[],
  amountMinor: number,
  refusedWrite: WriteOfType<'createLumpSum'> | undefined,
): AllocationState {
  const locale = useInputLocale();
  const [isCustom, setIsCustom] = useState(refusedWrite?.isAllocationCustom ?? false);
  const [initialTexts] = useState(() =>
    formatShareTexts(debts, refusedWrite?.allocations ?? [], locale),
  );

  const { control, reset } = useForm<{ shareTexts: ShareTexts }>({
    defaultValues: { shareTexts: initialTexts },
  });
  const shareTexts = useWatch({ control, name: 'shareTexts' });
  const allocation = readAllocation(debts, amountMinor, isCustom ? shareTexts : null, locale);

  function startEditing(): void {
    const shares = allocation.shares.map((share) => ({ ...share, debtId: share.debt.id }));
    reset({ shareTexts: formatShareTexts(debts, shares, locale) });
    setIsCustom(true);
  }

  return { ...allocation, isCustom, control, startEditing, resetShares: () => setIsCustom(false) };
}
