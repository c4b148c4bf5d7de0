import { addCalendarMonths, getDateInMonth, getMonthShape } from './calendarMonth';

it('moves between months across the new year', () => {
  expect(addCalendarMonths('2026-12', 1)).toBe('2027-01');
  expect(addCalendarMonths('2027-01', -1)).toBe('2026-12');
});

it('numbers the first weekday from Sunday', () => {
  expect(getMonthShape('2027-01').firstWeekday).toBe(5);
});

it.each([
  ['2026-02', 28],
  ['2028-02', 29],
  ['2027-01', 31],
])('counts the days of %s as %i', (month, dayCount) => {
  expect(getMonthShape(month).dayCount).toBe(dayCount);
});

it('pads a one-digit day of the month', () => {
  expect(getDateInMonth('2027-01', 5)).toBe('2027-01-05');
});
