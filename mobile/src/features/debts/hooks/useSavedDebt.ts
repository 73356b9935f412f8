import { type Debt, getPaidMinor } from '@dueleaf/domain';
import { useWatch } from 'react-hook-form';

import type { DebtForm } from './useDebtForm';
import { useInputLocale } from '../../../shared/i18n/useInputLocale';
import { selectDebt } from '../../../shared/offline/account/accountSelectors';
import { useRuleContext } from '../../../shared/offline/account/useRuleContext';
import { useAppSelector } from '../../../shared/store/storeHooks';
import { readDebtDraft } from '../model/debtDraft';
import { predictEditedDebt, predictNewDebt } from '../model/predictSavedDebt';

/** Omits the free text fields, so that typing in them does not repeat the reminder forecast. */
const WATCHED_FIELDS = [
  'debtorId',
  'amountText',
  'repaidText',
  'currency',
  'loanDate',
  'startDate',
  'plan',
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
  const paidMinor = currentDebt && getPaidMinor(currentDebt);
  const draft = readDebtDraft(form.getValues(), { locale, today: context.today, paidMinor });

  return originalDebt
    ? predictEditedDebt(draft, { originalDebt, currentDebt: currentDebt ?? originalDebt }, context)
    : predictNewDebt(draft, context);
}
