import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../AppText';
import { SquareButton } from '../controls/SquareButton';
import { Column, Row } from '../Stack';

interface OverlayHeaderProps {
  title: string;
  /** Adds a close button. */
  onClose?: () => void;
}

export function OverlayHeader({ title, onClose }: OverlayHeaderProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Row>
      <Column isFlexible>
        <AppText variant="sectionTitle" role="heading" numberOfLines={3}>
          {title}
        </AppText>
      </Column>
      {onClose && <SquareButton icon="close" label={t('common.close')} onPress={onClose} />}
    </Row>
  );
}
