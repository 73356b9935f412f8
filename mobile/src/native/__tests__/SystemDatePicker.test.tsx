import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { launchApp } from '../../../test/app';
import { pressButton } from '../../../test/interactions';
import { createLender } from '../../../test/server';
import { SystemDatePicker } from '../SystemDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

/** Resolves with the options that the library received. */
async function openStartDatePicker() {
  await launchApp(await createLender(), { DatePicker: SystemDatePicker });
  await pressButton('Add debt');
  await pressButton(/^Start date:/);
  const showPicker = Platform.OS === 'ios' ? DateTimePicker : DateTimePickerAndroid.open;
  return showPicker.mock.lastCall[0];
}

it('passes the dates in the time zone of the device', async () => {
  const { value, minimumDate } = await openStartDatePicker();

  expect([value, minimumDate]).toEqual([new Date(2027, 2, 1, 12), new Date(2027, 2, 1)]);
});

it('selects the local day of the picked instant', async () => {
  const { onValueChange } = await openStartDatePicker();

  await act(async () => onValueChange({}, new Date(2027, 2, 9, 23, 30)));

  expect(await screen.findByText('Mar 9', { includeHiddenElements: true })).toBeOnTheScreen();
});
