import type { ReactNode } from 'react';

import { AppText } from './AppText';
import type { PaletteColor } from '../theme/palette';

/** The maximum `text.length` that fits a card on the narrowest phone in the `amount` variant. */
const MAX_FULL_SIZE_LENGTH = 13;

interface LargeAmountProps {
  text: string;
  color?: PaletteColor;
}

/** A single-line amount whose font shrinks to fit, because truncation would hide digits. */
export function LargeAmount({ text, color }: LargeAmountProps): ReactNode {
  return (
    <AppText
      variant={text.length > MAX_FULL_SIZE_LENGTH ? 'longAmount' : 'amount'}
      color={color}
      numberOfLines={1}
      adjustsFontSizeToFit
    >
      {text}
    </AppText>
  );
}
