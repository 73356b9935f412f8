import { type Debt, getClaimedMinor } from '@dueleaf/domain';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChipField } from '../../../../shared/forms/ChipField';
import { useFormatters } from '../../../../shared/i18n/useFormatters';
import { NO_CLAIM_ID, type PaymentFormState } from '../../hooks/usePaymentForm';

interface ClaimChoiceFieldProps {
  form: PaymentFormState;
  debtorName: string;
  claims: Debt[];
}

/** Asks which of the debtor's waiting `claims` a payment answers, if any. */
export function ClaimChoiceField({
  form: { control },
  debtorName,
  claims,
}: ClaimChoiceFieldProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { field, fieldState } = useController({ control, name: 'claimDebtId' });
  const claimOptions = claims.map((debt) => ({
    value: debt.id,
    label: t('payments.claim.yes', {
      amount: formatMoney(getClaimedMinor(debt), debt.currency),
      title: debt.claimTotalMinor === null ? debt.title : t('payments.claim.severalDebts'),
    }),
  }));

  return (
    <ChipField
      label={t('payments.claim.question', { name: debtorName })}
      error={fieldState.error?.message}
      options={[...claimOptions, { value: NO_CLAIM_ID, label: t('payments.claim.no') }]}
      value={field.value}
      onChange={field.onChange}
    />
  );
}
