import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { AppText } from '../AppText';
import { getCardSurface } from '../Card';
import { SquareButton } from '../controls/SquareButton';
import { Logo } from '../Logo';
import { Row } from '../Stack';

interface HeaderProps extends PropsWithChildren {
  title?: string;
  /** A tab's header has a larger title and no back button. */
  isTab?: boolean;
  hasLogo?: boolean;
}

/** The children are the actions at the trailing edge. */
export function Header({
  title,
  isTab = false,
  hasLogo = false,
  children,
}: HeaderProps): ReactNode {
  const { t } = useTranslation();
  const { palette } = useTheme();
  const navigation = useNavigation();

  return (
    <Row style={styles.header}>
      {!isTab && (
        <SquareButton
          icon="chevron-back"
          label={t('common.back')}
          onPress={() => navigation.goBack()}
        />
      )}
      <Row isFlexible>
        {title && (
          <Row style={[styles.capsule, hasLogo && styles.withLogo, getCardSurface(palette)]}>
            {hasLogo && <Logo size={34} />}
            <AppText
              variant={isTab ? 'pageTitle' : 'sectionTitle'}
              role="heading"
              numberOfLines={1}
              adjustsFontSizeToFit
              style={styles.title}
            >
              {title}
            </AppText>
          </Row>
        )}
      </Row>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  capsule: {
    flexShrink: 1,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.panel,
  },
  withLogo: { paddingLeft: SPACING.xs },
  title: { flexShrink: 1 },
});
