import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../shared/ui/feedback/Notice';
import { useMergeDebtors } from '../hooks/useMergeDebtors';
import type { DuplicateDebtors } from '../model/findDuplicateDebtors';

export function DuplicateDebtorNotice({ original, duplicate }: DuplicateDebtors): ReactNode {
  const { t } = useTranslation();
  const mergeDebtors = useMergeDebtors(original);

  return (
    <Notice
      tone="info"
      message={t('debtors.duplicate.message', { name: original.name })}
      action={{ label: t('debtors.duplicate.merge'), onPress: () => mergeDebtors(duplicate.id) }}
    />
  );
}
