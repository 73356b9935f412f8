import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { RADIUS } from '../theme/metrics';
import { getToneColor, type Tone } from '../theme/palette';
import { useTheme } from '../theme/theme';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'accent', size = 38 }: IconTileProps): ReactNode {
  const { palette } = useTheme();
  const backgroundColor = palette[`${tone}Container`];

  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor }]}>
      <Icon name={icon} size={Math.round(size * 0.53)} color={getToneColor(tone)} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.control },
});
