import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRefresh } from '../../../shared/offline/sync/useRefresh';
import { Notice } from '../../../shared/ui/feedback/Notice';

export function IncompleteFeedNotice(): ReactNode {
  const { t } = useTranslation();
  const refreshData = useRefresh();

  return (
    <Notice
      tone="warning"
      message={t('activity.incomplete')}
      action={{ label: t('common.tryAgain'), onPress: () => void refreshData() }}
    />
  );
}
