import type { ReactNode } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { formatWithMask, type Mask } from 'react-native-mask-input';
import { TextInput, type TextInputProps } from 'react-native-paper';

import { Field } from './Field';
import { RADIUS, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { DEFAULT_MAX_FONT_SCALE } from '../theme/typography';

export const INPUT_HEIGHT = 52;

/** The `type` of a field error whose `message` is already translated. */
export const TRANSLATED_ERROR_TYPE = 'translated';

export interface TextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextInputProps,
  'label' | 'error' | 'value' | 'onChangeText'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string | null>;
  label: string;
  hint?: string;
  /** Shown when the value fails the form's schema, whose own messages are technical. */
  invalidMessage?: string;
  mask?: Mask;
  /** Makes the return key read "Next" and call this, with the keyboard staying open. */
  onNext?: () => void;
}

/** A text input bound to a react-hook-form field. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  invalidMessage,
  mask,
  onNext,
  ...inputProps
}: TextFieldProps<Values, Output>): ReactNode {
  const { palette, colorScheme } = useTheme();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const errorMessage = error?.type === TRANSLATED_ERROR_TYPE ? error.message : invalidMessage;

  return (
    <Field label={label} hint={hint} error={error && errorMessage}>
      <TextInput
        mode="outlined"
        aria-label={label}
        accessibilityHint={error ? errorMessage : hint}
        // A multiline input grows instead, so that the screen can keep its caret above the keyboard.
        scrollEnabled={!inputProps.multiline}
        keyboardAppearance={colorScheme}
        maxFontSizeMultiplier={DEFAULT_MAX_FONT_SCALE}
        placeholderTextColor={palette.secondaryText}
        contentStyle={inputProps.multiline && styles.multilineContent}
        {...(onNext && { enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: onNext })}
        {...inputProps}
        ref={ref}
        value={value}
        onChangeText={(text) => onChange(formatWithMask({ text, mask }).masked)}
        onBlur={onBlur}
        error={Boolean(error)}
        outlineStyle={styles.outline}
        style={[
          !inputProps.multiline && styles.singleLine,
          { backgroundColor: palette.input },
          inputProps.style,
        ]}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: RADIUS.control },
  singleLine: { height: INPUT_HEIGHT },
  multilineContent: { minHeight: 96, paddingTop: SPACING.md, paddingBottom: SPACING.md },
});
