import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../ui/Badge';

export function PendingBadge(): ReactNode {
  const { t } = useTranslation();

  return <Badge tone="neutral" icon="time-outline" label={t('sync.pending')} />;
}
