import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Searchbar } from 'react-native-paper';

import { CONTROL_HEIGHT, RADIUS } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { getCardSurface } from '../Card';

interface SearchInputProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchInput({ label, value, onChange }: SearchInputProps): ReactNode {
  const { t } = useTranslation();
  const { palette } = useTheme();

  return (
    <Searchbar
      icon="search-outline"
      clearIcon="close"
      placeholder={label}
      aria-label={label}
      searchAccessibilityLabel={t('common.search')}
      clearAccessibilityLabel={t('common.clearSearch')}
      value={value}
      onChangeText={onChange}
      autoCorrect={false}
      placeholderTextColor={palette.secondaryText}
      style={[styles.searchBar, getCardSurface(palette)]}
      inputStyle={[styles.input, { color: palette.text }]}
    />
  );
}

const styles = StyleSheet.create({
  searchBar: { height: CONTROL_HEIGHT, borderRadius: RADIUS.panel },
  input: { minHeight: 0, paddingLeft: 0 },
});
