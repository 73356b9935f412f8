import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Placeholder } from '../../../../shared/ui/feedback/Placeholder';
import { SkeletonRows } from '../../../../shared/ui/feedback/SkeletonRows';

interface AddressBookPlaceholderProps {
  status: 'loading' | 'failed' | 'empty';
  onRetry: () => void;
}

export function AddressBookPlaceholder({
  status,
  onRetry,
}: AddressBookPlaceholderProps): ReactNode {
  const { t } = useTranslation();

  switch (status) {
    case 'loading':
      return <SkeletonRows />;
    case 'empty':
      return (
        <Placeholder
          icon="book-outline"
          title={t('contacts.empty.title')}
          message={t('contacts.empty.message')}
        />
      );
    case 'failed':
      return (
        <Placeholder
          icon="alert-outline"
          title={t('contacts.failure.title')}
          message={t('contacts.failure.message')}
          action={{ label: t('common.tryAgain'), variant: 'outline', onPress: onRetry }}
        />
      );
  }
}
