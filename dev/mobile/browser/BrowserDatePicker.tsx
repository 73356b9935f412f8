import { calendarDateSchema } from '@dueleaf/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DatePickerProps } from '../../../mobile/src/shared/services/DatePicker';
import { RADIUS, SPACING } from '../../../mobile/src/shared/theme/metrics';
import { useTheme } from '../../../mobile/src/shared/theme/theme';
import { FONT_FAMILIES } from '../../../mobile/src/shared/theme/typography';
import { Button } from '../../../mobile/src/shared/ui/controls/Button';
import { BottomSheet } from '../../../mobile/src/shared/ui/overlays/BottomSheet';
import { Column } from '../../../mobile/src/shared/ui/Stack';

export function BrowserDatePicker(props: DatePickerProps): ReactNode {
  const { t } = useTranslation();
  const { palette, colorScheme } = useTheme();

  return (
    <BottomSheet title={props.title} isVisible={props.isVisible} onClose={props.onClose}>
      <Column gap="lg" style={{ padding: SPACING.lg }}>
        <input
          type="date"
          aria-label={props.title}
          defaultValue={props.value}
          min={props.minimumDate}
          max={props.maximumDate}
          onChange={({ target }) => {
            if (calendarDateSchema.safeParse(target.value).success) {
              props.onSelect(target.value);
            }
          }}
          style={{
            colorScheme,
            font: `18px ${FONT_FAMILIES.regular}`,
            padding: SPACING.lg,
            background: palette.input,
            border: `1px solid ${palette.outline}`,
            borderRadius: RADIUS.control,
          }}
        />
        <Button label={t('common.done')} onPress={props.onClose} />
      </Column>
    </BottomSheet>
  );
}
