import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { Avatar } from '../../ui/Avatar';
import { Icon } from '../../ui/Icon';
import { useIsNarrowScreen } from '../../ui/layout/useIsNarrowScreen';

interface RecordAvatarProps {
  name: string;
  isPending: boolean;
}

/** An avatar that is dimmed and has a clock icon while `isPending`. */
export function RecordAvatar({ name, isPending }: RecordAvatarProps): ReactNode {
  const { t } = useTranslation();
  const backgroundColor = useTheme().palette.warningContainer;
  const isNarrowScreen = useIsNarrowScreen();

  if (!isPending) {
    return <Avatar name={name} />;
  }
  return (
    <View role="img" aria-label={t('sync.pending')}>
      <View style={styles.dimmed}>
        <Avatar name={name} />
      </View>
      <View style={[styles.clock, !isNarrowScreen && styles.corner, { backgroundColor }]}>
        <Icon name="time-outline" size={16} color="warning" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: 0.5 },
  corner: { position: 'absolute', right: -4, bottom: -4 },
  clock: { padding: 2, borderRadius: RADIUS.capsule },
});
