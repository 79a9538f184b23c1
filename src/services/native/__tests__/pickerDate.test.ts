import { formatPickerDate, parsePickerDate } from '../pickerDate';

test('parses a date as local noon', () => {
  expect(parsePickerDate('2026-03-01')).toEqual(new Date(2026, 2, 1, 12));
});

test.each([
  [0, 0],
  [23, 59],
])('formats the local day at hour %i, minute %i', (hour, minute) => {
  expect(formatPickerDate(new Date(2026, 2, 1, hour, minute))).toBe('2026-03-01');
});
