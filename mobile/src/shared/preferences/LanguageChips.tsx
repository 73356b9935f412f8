import { type Language, LANGUAGES } from '@dueleaf/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { preferencesChanged } from './preferencesSlice';
import { LANGUAGE_NAMES } from '../i18n/languageNames';
import { useAppDispatch } from '../store/storeHooks';
import { ChipGroup } from '../ui/controls/ChipGroup';

interface LanguageChipsProps {
  isCompact?: boolean;
  onChange?: (language: Language) => void;
}

export function LanguageChips({ isCompact, onChange }: LanguageChipsProps): ReactNode {
  const { t, i18n } = useTranslation();
  const dispatch = useAppDispatch();

  return (
    <ChipGroup
      label={t('settings.language')}
      options={LANGUAGES.map((value) => ({
        value,
        label: isCompact ? value.toUpperCase() : LANGUAGE_NAMES[value],
        accessibilityLabel: LANGUAGE_NAMES[value],
      }))}
      isStretched={!isCompact}
      value={i18n.language as Language}
      onChange={(language) => {
        dispatch(preferencesChanged({ language }));
        onChange?.(language);
      }}
    />
  );
}
