import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Overlay, type OverlayState } from './Overlay';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { AppText } from '../AppText';
import { SquareButton } from '../controls/SquareButton';
import { Row } from '../Stack';

interface BottomSheetProps extends OverlayState, PropsWithChildren {
  title: string;
  /** Keeps the height fixed, for content that a search field filters. */
  isTall?: boolean;
}

export function BottomSheet({ title, isTall, children, ...overlay }: BottomSheetProps): ReactNode {
  const { t } = useTranslation();
  const backgroundColor = useTheme().palette.surface;
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.sm;

  return (
    <Overlay {...overlay} placement="bottom">
      <View
        role="dialog"
        aria-label={title}
        style={[styles.sheet, isTall && styles.tall, { backgroundColor, paddingBottom }]}
      >
        <Row style={styles.header}>
          <AppText variant="sectionTitle" role="heading" numberOfLines={2} style={styles.title}>
            {title}
          </AppText>
          <SquareButton icon="close" label={t('common.close')} onPress={overlay.onClose} />
        </Row>
        {children}
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: { maxHeight: '86%', borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  tall: { height: '86%' },
  header: { padding: SPACING.lg, paddingBottom: SPACING.sm },
  title: { flex: 1 },
});
