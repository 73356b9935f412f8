import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Placeholder } from './Placeholder';

export function LoadError({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();

  return (
    <Placeholder
      icon="cloud-offline-outline"
      title={t('common.loadError.title')}
      message={t('common.loadError.message')}
      action={{ label: t('common.tryAgain'), variant: 'outline', onPress: onRetry }}
    />
  );
}
