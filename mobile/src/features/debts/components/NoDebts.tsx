import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Placeholder } from '../../../shared/ui/feedback/Placeholder';
import { useAddDebt } from '../hooks/useAddDebt';

export function NoDebts({ debtorId }: { debtorId?: string }): ReactNode {
  const { t } = useTranslation();
  const addDebt = useAddDebt(debtorId);

  return (
    <Placeholder
      icon="leaf-outline"
      title={t('debts.empty.title')}
      message={t('debts.empty.message')}
      action={{ icon: 'add', label: t('debts.add'), onPress: addDebt }}
    />
  );
}
