import { CALENDAR_DATE_FORMAT } from '@dueleaf/domain';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import moment from 'moment';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, StyleSheet } from 'react-native';

import { useLocale } from '../shared/i18n/useLocale';
import type { DatePicker, DatePickerProps } from '../shared/services/DatePicker';
import { SPACING } from '../shared/theme/metrics';
import { useTheme } from '../shared/theme/theme';
import { Button } from '../shared/ui/controls/Button';
import { BottomSheet } from '../shared/ui/overlays/BottomSheet';

interface PickerDates {
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
}

/** The system pickers work in the device's time zone. */
function getPickerDates({ value, minimumDate, maximumDate }: DatePickerProps): PickerDates {
  return {
    value: moment(value).hour(12).toDate(),
    minimumDate: minimumDate ? moment(minimumDate).toDate() : undefined,
    maximumDate: maximumDate ? moment(maximumDate).endOf('day').toDate() : undefined,
  };
}

function AndroidDatePicker(props: DatePickerProps): ReactNode {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...getPickerDates(props),
      onDismiss: props.onClose,
      onValueChange: (_event, date) => {
        props.onClose();
        props.onSelect(moment(date).format(CALENDAR_DATE_FORMAT));
      },
    }),
  );

  useEffect(() => {
    if (props.isVisible) {
      openDialog();
    }
  }, [props.isVisible]);

  return null;
}

/**
 * The sheet stays open after `onValueChange`, which also fires when a month or a year is selected.
 */
function IosDatePicker(props: DatePickerProps): ReactNode {
  const { t } = useTranslation();
  const { palette, colorScheme } = useTheme();
  const locale = useLocale();

  return (
    <BottomSheet title={props.title} isVisible={props.isVisible} onClose={props.onClose}>
      <ScrollView contentContainerStyle={styles.content}>
        <DateTimePicker
          {...getPickerDates(props)}
          display="inline"
          locale={locale}
          accentColor={palette.accent}
          themeVariant={colorScheme}
          onValueChange={(_event, date) =>
            props.onSelect(moment(date).format(CALENDAR_DATE_FORMAT))
          }
          style={styles.calendar}
        />
        <Button label={t('common.done')} onPress={props.onClose} />
      </ScrollView>
    </BottomSheet>
  );
}

export const SystemDatePicker: DatePicker =
  Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  calendar: { alignSelf: 'center' },
});
