import * as fc from 'fast-check';

import { addToStudyDays, splitSecondsByDate, sumSeconds, toDisplayMinutes } from './studyTime';

describe('splitSecondsByDate', () => {
  it('splits 23:58 to 00:03 between the two dates', () => {
    expect(splitSecondsByDate(300, new Date('2027-01-12T00:03:00+09:00'))).toEqual([
      { date: '2027-01-11', seconds: 120, pointsStudied: 0 },
      { date: '2027-01-12', seconds: 180, pointsStudied: 0 },
    ]);
  });

  it('adds no entry for the new date when study ends exactly at midnight', () => {
    expect(splitSecondsByDate(60, new Date('2027-01-12T00:00:00+09:00'))).toMatchObject([
      { date: '2027-01-11', seconds: 60 },
    ]);
  });

  it.each([0, -5])('returns no entry for %i seconds', (seconds) => {
    expect(splitSecondsByDate(seconds, new Date('2027-01-11T08:30:00+09:00'))).toEqual([]);
  });

  it('preserves the total for any duration and end time', () => {
    const anyTime = fc.date({
      min: new Date('2026-01-01'),
      max: new Date('2030-01-01'),
      noInvalidDate: true,
    });
    fc.assert(
      fc.property(fc.nat(300_000), anyTime, (seconds, endTime) => {
        expect(sumSeconds(splitSecondsByDate(seconds, endTime))).toBe(seconds);
      }),
    );
  });
});

describe('addToStudyDays', () => {
  const day = { date: '2027-01-11', seconds: 60, pointsStudied: 1 };

  it('adds to the totals of an existing date', () => {
    expect(addToStudyDays([day], day)).toEqual([{ ...day, seconds: 120, pointsStudied: 2 }]);
  });

  it('inserts an earlier date in sorted order', () => {
    const earlierDay = { ...day, date: '2027-01-09' };
    expect(addToStudyDays([day], earlierDay)).toEqual([earlierDay, day]);
  });
});

describe('toDisplayMinutes', () => {
  it('rounds to the nearest minute', () => {
    expect([0, 89, 90].map(toDisplayMinutes)).toEqual([0, 1, 2]);
  });

  it('shows any study time as at least 1 minute', () => {
    expect(toDisplayMinutes(1)).toBe(1);
  });
});
