import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { PaletteColor } from '../../theme/palette';
import { AppText } from '../AppText';
import { Column } from '../Stack';

/** Sibling content wraps to the next line when the text would be narrower than this. */
const MIN_TEXT_WIDTH = 96;

interface RowTextProps {
  title: string;
  subtitle?: string | null;
  /** Never truncated, so it suits a date or a reason. */
  caption?: string;
  captionColor?: PaletteColor;
}

/** The lines of text that fill the middle of a `ListRow`. */
export function RowText({
  title,
  subtitle,
  caption,
  captionColor = 'secondaryText',
}: RowTextProps): ReactNode {
  const { fontScale } = useWindowDimensions();

  return (
    <Column style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
      <AppText variant="strongBody" numberOfLines={2}>
        {title}
      </AppText>
      {Boolean(subtitle) && (
        <AppText variant="subtitle" color="secondaryText" numberOfLines={1}>
          {subtitle}
        </AppText>
      )}
      {Boolean(caption) && (
        <AppText variant="subtitle" color={captionColor}>
          {caption}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  text: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
});
