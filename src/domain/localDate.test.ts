import { addLocalDays, countDaysBetween, parseLocalDate, toLocalDate } from './localDate';

it('changes the date at local midnight', () => {
  expect(toLocalDate(new Date('2027-01-10T23:59:59+09:00'))).toBe('2027-01-10');
  expect(toLocalDate(new Date('2027-01-11T00:00:00+09:00'))).toBe('2027-01-11');
});

it('parses a date as local midnight', () => {
  expect(parseLocalDate('2027-01-11')).toEqual(new Date('2027-01-11T00:00:00+09:00'));
});

it.each([
  ['2026-12-31', 1, '2027-01-01'],
  ['2027-02-28', 1, '2027-03-01'],
  ['2028-02-28', 1, '2028-02-29'],
  ['2027-01-11', -11, '2026-12-31'],
])('%s plus %i days is %s', (startDate, dayCount, endDate) => {
  expect(addLocalDays(startDate, dayCount)).toBe(endDate);
  expect(countDaysBetween(startDate, endDate)).toBe(dayCount);
});
