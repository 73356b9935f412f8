import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Field, type FieldProps } from './Field';
import { INPUT_HEIGHT } from './TextField';
import { RADIUS, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { AppText } from '../ui/AppText';
import { Tappable } from '../ui/controls/Tappable';
import { Icon, type IconName } from '../ui/Icon';

interface SelectFieldProps extends FieldProps {
  text: string;
  isPlaceholder?: boolean;
  leading?: ReactNode;
  icon?: IconName;
  onPress: () => void;
}

/** A field that shows its value and opens a picker. */
export function SelectField({
  text,
  isPlaceholder = false,
  leading,
  icon = 'chevron-down',
  onPress,
  ...fieldProps
}: SelectFieldProps): ReactNode {
  const { palette } = useTheme();
  const borderColor = fieldProps.error ? palette.error : palette.outline;

  return (
    <Field {...fieldProps}>
      <Tappable
        aria-label={`${fieldProps.label}: ${text}`}
        onPress={onPress}
        style={[styles.control, { backgroundColor: palette.input, borderColor }]}
      >
        {leading}
        <AppText
          color={isPlaceholder ? 'secondaryText' : 'text'}
          numberOfLines={2}
          style={styles.text}
        >
          {text}
        </AppText>
        <Icon name={icon} size={18} />
      </Tappable>
    </Field>
  );
}

const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: INPUT_HEIGHT,
    paddingVertical: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  text: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
});
