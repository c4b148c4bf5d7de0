import { DEFAULT_SETTINGS, parseTime } from './settings';

it('defaults to 1/3/7, reminder off at 20:00, BGM off at 0.4, system theme and four-choice', () => {
  expect(DEFAULT_SETTINGS).toMatchObject({
    intervals: [1, 3, 7],
    reminderOn: false,
    reminderTime: '20:00',
    bgmTrack: 0,
    bgmVolume: 0.4,
    theme: 'system',
    practiceMode: 'choice',
  });
});

it.each([
  ['00:00', 0, 0],
  ['08:09', 8, 9],
  ['23:59', 23, 59],
])('parses %s as hour %i and minute %i', (time, hour, minute) => {
  expect(parseTime(time)).toEqual({ hour, minute });
});
