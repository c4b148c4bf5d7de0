import { addCalendarMonths, listMonthWeeks } from './calendarMonth';

it('moves between months across the new year', () => {
  expect(addCalendarMonths('2026-12', 1)).toBe('2027-01');
  expect(addCalendarMonths('2027-01', -1)).toBe('2026-12');
});

it('starts weeks on Sunday and pads the days outside the month with null', () => {
  const weeks = listMonthWeeks('2027-01');
  expect(weeks[0]).toEqual([null, null, null, null, null, '2027-01-01', '2027-01-02']);
  expect(weeks.at(-1)).toEqual(['2027-01-31', null, null, null, null, null, null]);
});

it.each([
  ['2026-02', 28, 4],
  ['2028-02', 29, 5],
  ['2027-01', 31, 6],
])('lays out %s as %i days in %i weeks', (month, dayCount, weekCount) => {
  const weeks = listMonthWeeks(month);
  expect(weeks).toHaveLength(weekCount);
  expect(weeks.flat().filter(Boolean)).toHaveLength(dayCount);
});
