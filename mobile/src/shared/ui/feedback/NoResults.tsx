import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Placeholder } from './Placeholder';

export function NoResults({ onShowAll }: { onShowAll: () => void }): ReactNode {
  const { t } = useTranslation();

  return (
    <Placeholder
      icon="search-outline"
      title={t('common.noResults.title')}
      message={t('common.noResults.message')}
      action={{ label: t('common.noResults.action'), variant: 'outline', onPress: onShowAll }}
    />
  );
}
