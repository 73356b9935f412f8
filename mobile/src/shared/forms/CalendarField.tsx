import type { ReactNode } from 'react';

import type { FieldProps } from './Field';
import { SelectField } from './SelectField';
import { useFormatters } from '../i18n/useFormatters';
import type { DatePickerProps } from '../services/DatePicker';
import { useServices } from '../services/useServices';
import { useOverlay } from '../ui/overlays/useOverlay';

type CalendarFieldProps = FieldProps &
  Pick<DatePickerProps, 'value' | 'minimumDate' | 'maximumDate' | 'onSelect'>;

export function CalendarField({
  label,
  hint,
  error,
  ...pickerProps
}: CalendarFieldProps): ReactNode {
  const { DatePicker } = useServices();
  const { formatDay } = useFormatters();
  const [picker, openPicker] = useOverlay();

  return (
    <>
      <SelectField
        label={label}
        hint={hint}
        error={error}
        text={formatDay(pickerProps.value)}
        icon="calendar-outline"
        onPress={openPicker}
      />
      <DatePicker {...picker} {...pickerProps} title={label} />
    </>
  );
}
