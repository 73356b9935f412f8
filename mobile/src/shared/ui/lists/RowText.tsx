import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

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
    <Column style={styles.text}>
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

const styles = StyleSheet.create({
  // Content that leaves less than the basis wraps below the text.
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 96, minWidth: 0 },
});
