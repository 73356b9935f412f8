import { formatDateTime } from '../formatDateTime';

const { DateTimeFormat } = Intl;

afterEach(() => jest.mocked(Intl.DateTimeFormat).mockRestore());

it.each([
  ['2027-06-01', 'day', '1 Jun'],
  ['2027-03-28T12:30', 'time', '12:30'],
])('keeps %s when Intl has another default zone than Date', (value, style, expectedText) => {
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation(
      (locale, options) =>
        new DateTimeFormat(locale, { timeZone: 'Pacific/Pago_Pago', ...options }),
    );

  expect(formatDateTime(value, style, 'en-GB')).toBe(expectedText);
});
