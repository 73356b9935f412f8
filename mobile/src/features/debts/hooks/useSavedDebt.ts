import type { Debt } from '@dueleaf/domain';
import { useWatch } from 'react-hook-form';

import type { DebtForm } from './useDebtForm';
import { useInputLocale } from '../../../shared/i18n/useInputLocale';
import { selectDebt } from '../../../shared/offline/account/accountSelectors';
import { useRuleContext } from '../../../shared/offline/account/useRuleContext';
import { useAppSelector } from '../../../shared/store/storeHooks';
import { predictEditedDebt, predictNewDebt, readDebtDraft } from '../model/debtDraft';

/** Omits the free text fields, so that typing in them does not repeat the reminder forecast. */
const WATCHED_FIELDS = [
  'debtorId',
  'amountText',
  'repaidText',
  'currency',
  'loanDate',
  'startDate',
  'reminderIntervalDays',
  'channels',
  'remindersPaused',
] as const;

/** Returns the debt as it would be stored if `form` were saved now. */
export function useSavedDebt(form: DebtForm, originalDebt: Debt | undefined): Debt {
  const locale = useInputLocale();
  const getRuleContext = useRuleContext();
  const currentDebt = useAppSelector((state) => selectDebt(state, originalDebt?.id));
  useWatch({ control: form.control, name: WATCHED_FIELDS });

  const context = getRuleContext();
  const draft = readDebtDraft(form.getValues(), locale);

  return originalDebt
    ? predictEditedDebt(draft, { originalDebt, currentDebt: currentDebt ?? originalDebt }, context)
    : predictNewDebt(draft, context);
}
