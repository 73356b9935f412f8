import type { ReactNode } from 'react';

import { AppText } from '../AppText';
import { Column } from '../Stack';

interface RowTextProps {
  title: string;
  subtitle?: string | null;
  caption?: string;
}

/** The lines of text that fill the middle of a `ListRow`. */
export function RowText({ title, subtitle, caption }: RowTextProps): ReactNode {
  return (
    <Column isFlexible>
      <AppText variant="strongBody" numberOfLines={2}>
        {title}
      </AppText>
      {[subtitle, caption].filter(Boolean).map((line, index) => (
        <AppText key={index} variant="subtitle" color="secondaryText" numberOfLines={1}>
          {line}
        </AppText>
      ))}
    </Column>
  );
}
