import type { ReactNode } from 'react';

import { AppText } from './AppText';
import type { PaletteColor } from '../theme/palette';

/** The most characters that fit in a card of the narrowest phone at the full size. */
const MAX_FULL_SIZE_LENGTH = 13;

interface LargeAmountProps {
  text: string;
  color?: PaletteColor;
}

/** An amount on one line. It shrinks to fit, because a cut amount would read as another one. */
export function LargeAmount({ text, color }: LargeAmountProps): ReactNode {
  return (
    <AppText
      variant={text.length > MAX_FULL_SIZE_LENGTH ? 'longAmount' : 'amount'}
      color={color}
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={1.3}
    >
      {text}
    </AppText>
  );
}
