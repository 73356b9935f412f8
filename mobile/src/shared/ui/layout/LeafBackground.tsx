import { memo, type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { useTheme } from '../../theme/theme';

/** A leaf of length 60 that points right from the origin, with its midrib cut out. */
const LEAF_PATH = 'M0 0C12-15 38-17 60-3 42 14 14 14 0 0ZM6 0C20 .8 34 0 48-2.4 34-1.6 20-1 6 0Z';
const STEM_PATH = 'M0 0C34-6 84-6 128 6';
const BRANCH_LEAF_TRANSFORMS = [
  'translate(18 -3) rotate(-52) scale(0.92)',
  'translate(34 -4) rotate(44)',
  'translate(56 -4) rotate(-42)',
  'translate(74 -3) rotate(48) scale(0.88)',
  'translate(96 -1) rotate(-30) scale(0.8)',
  'translate(126 5) rotate(18) scale(0.78)',
];

function Branch({ transform, color }: { transform: string; color: string }): ReactNode {
  return (
    <G transform={transform}>
      <Path d={STEM_PATH} stroke={color} strokeWidth={1.6} fill="none" />
      {BRANCH_LEAF_TRANSFORMS.map((leafTransform) => (
        <Path
          key={leafTransform}
          d={LEAF_PATH}
          transform={leafTransform}
          fill={color}
          fillRule="evenodd"
        />
      ))}
    </G>
  );
}

/** The waves and leaves behind every screen. */
export const LeafBackground = memo(function LeafBackground(): ReactNode {
  const { palette, dark } = useTheme();
  const gradientId = useId();
  const intensity = dark ? 0.55 : 1;

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { backgroundColor: palette.background }]}>
      <Svg width="100%" height="100%" viewBox="0 0 390 780" preserveAspectRatio="xMidYMid slice">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0.3" y2="1">
            <Stop offset="0" stopColor={palette.info} stopOpacity={0.15 * intensity} />
            <Stop offset="0.3" stopColor={palette.accent} stopOpacity={0.1 * intensity} />
            <Stop offset="0.6" stopColor={palette.accent} stopOpacity={0.05 * intensity} />
            <Stop offset="1" stopColor={palette.accent} stopOpacity={0.07 * intensity} />
          </LinearGradient>
        </Defs>
        <Rect width={390} height={780} fill={`url(#${gradientId})`} />

        <G fill={palette.info} opacity={0.08 * intensity}>
          <Path d="M0 0H390V34C322 22 276 50 214 76 150 102 70 104 0 70Z" />
          <Path d="M0 664C64 620 132 622 204 654 272 684 334 676 390 636V780H0Z" />
        </G>
        <G fill={palette.accent} opacity={0.08 * intensity}>
          <Path d="M0 0H390V96C338 70 300 122 232 120 160 118 104 66 0 126Z" />
          <Path d="M0 730C82 684 160 694 236 720 294 740 346 732 390 706V780H0Z" />
        </G>
        <G opacity={0.15 * intensity}>
          <Branch color={palette.accent} transform="translate(396 172) rotate(-128)" />
          <Branch color={palette.accent} transform="translate(-52 318) rotate(-26) scale(0.8)" />
          <Branch color={palette.accent} transform="translate(4 790) rotate(-70) scale(0.95)" />
          <Branch color={palette.accent} transform="translate(372 836) rotate(-118) scale(0.85)" />
        </G>
      </Svg>
    </View>
  );
});
