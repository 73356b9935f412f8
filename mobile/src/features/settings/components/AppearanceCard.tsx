import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LanguageChips } from './LanguageChips';
import { ChipField } from '../../../shared/forms/ChipField';
import { Field } from '../../../shared/forms/Field';
import { getLocale } from '../../../shared/i18n/getLocale';
import { preferencesChanged, THEME_MODES } from '../../../shared/preferences/preferencesSlice';
import { useServices } from '../../../shared/services/useServices';
import { useAppDispatch, useAppSelector } from '../../../shared/store/storeHooks';
import { ACCENT_COLORS, ACCENT_NAMES } from '../../../shared/theme/accents';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../shared/theme/metrics';
import { useTheme } from '../../../shared/theme/theme';
import { Card } from '../../../shared/ui/Card';
import { Tappable } from '../../../shared/ui/controls/Tappable';
import { Icon } from '../../../shared/ui/Icon';
import { Row } from '../../../shared/ui/Stack';
import { useUpdateUser } from '../hooks/useUpdateUser';

export function AppearanceCard(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { colorScheme } = useTheme();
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
      <Field label={t('settings.accent')}>
        <Row style={styles.swatches} role="radiogroup" aria-label={t('settings.accent')}>
          {ACCENT_NAMES.map((accentName) => (
            <Tappable
              key={accentName}
              role="radio"
              aria-label={t(`settings.accents.${accentName}`)}
              aria-checked={accentName === preferences.accentName}
              onPress={() => dispatch(preferencesChanged({ accentName }))}
              style={styles.touchTarget}
            >
              <View
                style={[
                  styles.swatch,
                  { backgroundColor: ACCENT_COLORS[accentName][colorScheme].accent },
                ]}
              >
                {accentName === preferences.accentName && (
                  <Icon name="checkmark" size={24} color="onAccent" />
                )}
              </View>
            </Tappable>
          ))}
        </Row>
      </Field>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The negative margin makes room for six touch targets on the narrowest phone.
  swatches: { gap: 0, justifyContent: 'space-between', marginHorizontal: -5 },
  touchTarget: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, padding: SPACING.xs },
  swatch: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.capsule,
  },
});
