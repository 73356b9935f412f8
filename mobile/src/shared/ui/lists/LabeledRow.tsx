import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ListRow } from './ListRow';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { useIsLargeText } from '../layout/useIsLargeText';
import { Row } from '../Stack';

export interface LabeledRowProps extends PropsWithChildren {
  icon: IconName;
  label: string;
  value?: string;
  isDestructive?: boolean;
  onPress?: () => void;
}

/** A row of a settings panel, a details panel or a menu. The children are a trailing control. */
export function LabeledRow({
  icon,
  label,
  value,
  isDestructive = false,
  onPress,
  children,
}: LabeledRowProps): ReactNode {
  const isLargeText = useIsLargeText();

  return (
    <ListRow onPress={onPress}>
      {!isLargeText && <Icon name={icon} color={isDestructive ? 'error' : 'secondaryText'} />}
      <Row isFlexible isWrapping style={styles.texts}>
        <AppText
          variant={isLargeText ? 'small' : 'body'}
          color={isDestructive ? 'error' : 'text'}
          style={styles.text}
        >
          {label}
        </AppText>
        {value && (
          <AppText variant="strongSmall" color="secondaryText" style={styles.text}>
            {value}
          </AppText>
        )}
      </Row>
      {children}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  texts: { justifyContent: 'space-between', rowGap: 0 },
  text: { maxWidth: '100%' },
});
