import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AccentField } from './AccentField';
import { AppLanguageField } from './AppLanguageField';
import { ChipField } from '../../../shared/forms/ChipField';
import { preferencesChanged, THEME_MODES } from '../../../shared/preferences/preferencesSlice';
import { useAppDispatch, useAppSelector } from '../../../shared/store/storeHooks';
import { Card } from '../../../shared/ui/Card';

export function AppearanceCard(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const preferences = useAppSelector((state) => state.preferences);

  return (
    <Card>
      <AppLanguageField />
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
