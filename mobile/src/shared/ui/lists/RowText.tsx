import type { PropsWithChildren, ReactNode } from 'react';

import { RowBody } from './RowBody';
import type { PaletteColor } from '../../theme/palette';
import { AppText } from '../AppText';
import { useIsNarrowScreen } from '../layout/useIsNarrowScreen';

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
  // A `subtitle` without a space, such as an email address, could only wrap inside a word.
  const canSubtitleWrap = isNarrowScreen && subtitle?.includes(' ');

  return (
    <RowBody title={title} values={children}>
      <AppText variant="strongBody" numberOfLines={3}>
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
