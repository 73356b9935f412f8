import type { CalendarDate } from '@dueleaf/domain';
import type { ComponentType } from 'react';

import type { OverlayState } from '../ui/overlays/Overlay';

export interface DatePickerProps extends OverlayState {
  title: string;
  value: CalendarDate;
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
  onSelect: (date: CalendarDate) => void;
}

export type DatePicker = ComponentType<DatePickerProps>;
