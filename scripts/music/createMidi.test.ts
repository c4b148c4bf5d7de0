import { Midi } from '@tonejs/midi';

import { createMidi } from './createMidi';
import { getLoopSeconds } from './score';
import { SCORES } from './scores/allScores';

describe.each(SCORES)('$id', (score) => {
  it('lasts 60 to 90 seconds', () => {
    expect(getLoopSeconds(score)).toBeGreaterThanOrEqual(60);
    expect(getLoopSeconds(score)).toBeLessThanOrEqual(90);
  });

  it('repeats every note one loop length later', () => {
    for (const { notes } of new Midi(createMidi(score, 2)).tracks) {
      const noteCount = notes.length / 2;
      expect(notes.slice(noteCount).map(({ midi, time }) => [midi, time])).toEqual(
        notes
          .slice(0, noteCount)
          .map(({ midi, time }) => [midi, expect.closeTo(time + getLoopSeconds(score), 3)]),
      );
    }
  });
});
