import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Field } from '../../../shared/forms/Field';
import { preferencesChanged } from '../../../shared/preferences/preferencesSlice';
import { useAppDispatch, useAppSelector } from '../../../shared/store/storeHooks';
import { ACCENT_COLORS, ACCENT_NAMES } from '../../../shared/theme/accents';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../shared/theme/metrics';
import { useTheme } from '../../../shared/theme/theme';
import { Tappable } from '../../../shared/ui/controls/Tappable';
import { Icon } from '../../../shared/ui/Icon';
import { Row } from '../../../shared/ui/Stack';

export function AccentField(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { colorScheme } = useTheme();
  const selectedName = useAppSelector((state) => state.preferences.accentName);

  return (
    <Field label={t('settings.accent')}>
      <Row style={styles.swatches} role="radiogroup" aria-label={t('settings.accent')}>
        {ACCENT_NAMES.map((accentName) => (
          <Tappable
            key={accentName}
            role="radio"
            aria-label={t(`settings.accents.${accentName}`)}
            aria-checked={accentName === selectedName}
            onPress={() => dispatch(preferencesChanged({ accentName }))}
            style={styles.touchTarget}
          >
            <View
              style={[
                styles.swatch,
                { backgroundColor: ACCENT_COLORS[accentName][colorScheme].accent },
              ]}
            >
              {accentName === selectedName && <Icon name="checkmark" size={24} color="onAccent" />}
            </View>
          </Tappable>
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  // The negative margin fits six touch targets on the narrowest phone.
  swatches: { gap: 0, justifyContent: 'space-between', marginHorizontal: -5 },
  touchTarget: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, padding: SPACING.xs },
  swatch: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.capsule,
  },
});
