import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AccentField } from './AccentField';
import { ChipField } from '../../../shared/forms/ChipField';
import { Field } from '../../../shared/forms/Field';
import { getLocale } from '../../../shared/i18n/getLocale';
import { LanguageChips } from '../../../shared/preferences/LanguageChips';
import { preferencesChanged, THEME_MODES } from '../../../shared/preferences/preferencesSlice';
import { useServices } from '../../../shared/services/useServices';
import { useAppDispatch, useAppSelector } from '../../../shared/store/storeHooks';
import { Card } from '../../../shared/ui/Card';
import { useUpdateUser } from '../hooks/useUpdateUser';

export function AppearanceCard(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { deviceRegion } = useServices();
  const preferences = useAppSelector((state) => state.preferences);
  const updateUser = useUpdateUser();

  return (
    <Card>
      <Field label={t('settings.language')} hint={t('settings.languageHint')}>
        <LanguageChips
          onChange={(language) => updateUser({ locale: getLocale(language, deviceRegion) })}
        />
      </Field>
      <ChipField
        label={t('settings.theme')}
        options={THEME_MODES.map((value) => ({
          value,
          label: t(`settings.themeModes.${value}`),
        }))}
        value={preferences.themeMode}
        onChange={(themeMode) => dispatch(preferencesChanged({ themeMode }))}
      />
      <AccentField />
    </Card>
  );
}
