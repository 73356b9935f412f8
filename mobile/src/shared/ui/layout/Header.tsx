import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { AppText } from '../AppText';
import { getCardSurface } from '../Card';
import { SquareButton } from '../controls/SquareButton';
import { Row } from '../Stack';

interface HeaderProps extends PropsWithChildren {
  title?: string;
  /** A tab's header has a larger title and no back button. */
  isTab?: boolean;
}

/** The children are the actions at the trailing edge. */
export function Header({ title, isTab = false, children }: HeaderProps): ReactNode {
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
          <View style={[styles.capsule, getCardSurface(palette)]}>
            <AppText
              variant={isTab ? 'pageTitle' : 'sectionTitle'}
              role="heading"
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
            >
              {title}
            </AppText>
          </View>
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
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.panel,
  },
});
