import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TextInput } from 'react-native-paper';

import { CONTROL_HEIGHT, INPUT_BUTTON_STYLE, RADIUS } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';

interface SearchInputProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchInput({ label, value, onChange }: SearchInputProps): ReactNode {
  const { t } = useTranslation();
  const { palette, colorScheme } = useTheme();

  return (
    <TextInput
      mode="outlined"
      role="searchbox"
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      autoCorrect={false}
      enterKeyHint="search"
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={1.3}
      left={<TextInput.Icon icon="search-outline" aria-hidden />}
      right={
        value !== '' && (
          <TextInput.Icon
            icon="close"
            accessibilityLabel={t('common.clearSearch')}
            onPress={() => onChange('')}
            style={INPUT_BUTTON_STYLE}
          />
        )
      }
      placeholderTextColor={palette.secondaryText}
      outlineColor={palette.hairline}
      outlineStyle={styles.outline}
      style={[styles.input, { backgroundColor: palette.card }]}
    />
  );
}

const styles = StyleSheet.create({
  input: { height: CONTROL_HEIGHT },
  outline: { borderRadius: RADIUS.panel },
});
