import { arrangeScore } from './arrangeScore';
import type { Bar, Score } from './score';
import { MORNING_GARDEN } from './scores/morningGarden';

function createScore(...bars: Bar[]): Score {
  const pattern = [{ beat: 1, beatCount: 2, voices: [0, 2], velocity: 40 }];
  return { ...MORNING_GARDEN, sections: [{ pattern, melodyVelocity: 60, bars }] };
}

it('starts each melody note after the preceding notes, rests and bars', () => {
  const score = createScore(['C3 E3 G3', 'C5:1 r:1 E5:2'], ['C3 E3 G3', 'G5:4']);
  expect(arrangeScore(score).melody).toMatchObject([
    { pitch: 'C5', beat: 0, beatCount: 1 },
    { pitch: 'E5', beat: 2, beatCount: 2 },
    { pitch: 'G5', beat: 4, beatCount: 4 },
  ]);
});

it('strums the voices of a pattern step and releases them together', () => {
  expect(arrangeScore(createScore(['C3 E3 G3', 'r:4'])).accompaniment).toMatchObject([
    { pitch: 'C3', beat: 1, beatCount: 2 },
    { pitch: 'G3', beat: 1.02, beatCount: 1.98 },
  ]);
});

it.each<[string, Bar, string]>([
  ['an incomplete bar', ['C3 E3 G3', 'C5:3'], 'has 3 beats; expected 4'],
  ['an invalid melody token', ['C3 E3 G3', 'H5:4'], 'invalid token "H5:4"'],
  ['a chord with too few voices', ['C3 E3', 'C5:4'], 'has no voice 2'],
])('throws on %s', (_, bar, message) => {
  expect(() => arrangeScore(createScore(bar))).toThrow(message);
});
