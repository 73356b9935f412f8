import type { PropsWithChildren, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { RowBody } from './RowBody';
import { estimateMaxWordWidth } from '../../text/estimateMaxWordWidth';
import type { PaletteColor } from '../../theme/palette';
import { DEFAULT_MAX_FONT_SCALE } from '../../theme/typography';
import { AppText } from '../AppText';
import { useIsNarrowScreen } from '../layout/useIsNarrowScreen';

/** The window width that a row uses for margins, padding and an icon tile. */
const RESERVED_WIDTH = 126;

interface RowTextProps extends PropsWithChildren {
  title: string;
  subtitle?: string | null;
  /** Never truncated, so it suits a date or a reason. */
  caption?: string;
  captionColor?: PaletteColor;
}

/** The lines of text in a `ListRow`. The children are the `values` of its `RowBody`. */
export function RowText({
  title,
  subtitle,
  caption,
  captionColor = 'secondaryText',
  children,
}: RowTextProps): ReactNode {
  const isNarrowScreen = useIsNarrowScreen();
  const fittingScale = (useWindowDimensions().width - RESERVED_WIDTH) / estimateMaxWordWidth(title);
  const maxTitleScale = Math.max(1, Math.min(fittingScale, DEFAULT_MAX_FONT_SCALE));
  // A `subtitle` without a space, such as an email address, could only wrap inside a word.
  const canSubtitleWrap = isNarrowScreen && subtitle?.includes(' ');

  return (
    <RowBody title={title} values={children}>
      <AppText variant="strongBody" numberOfLines={3} maxFontSizeMultiplier={maxTitleScale}>
        {title}
      </AppText>
      {Boolean(subtitle) && (
        <AppText variant="subtitle" color="secondaryText" numberOfLines={canSubtitleWrap ? 2 : 1}>
          {subtitle}
        </AppText>
      )}
      {Boolean(caption) && (
        <AppText variant="subtitle" color={captionColor}>
          {caption}
        </AppText>
      )}
    </RowBody>
  );
}
