import type { PatternStep, Score } from './score';

export interface Note {
  pitch: string;
  beat: number;
  beatCount: number;
  /** The MIDI velocity, from 1 to 127. */
  velocity: number;
}

export interface Arrangement {
  melody: Note[];
  accompaniment: Note[];
}

const REST = 'r';
const MELODY_TOKEN_PATTERN = /^(r|[A-G][#b]?\d):([\d.]+)$/;
/** Velocity offsets for the bars of a four-bar phrase, which peaks in its third bar. */
const PHRASE_VELOCITY_OFFSETS = [0, 2, 5, -2];
const DOWNBEAT_VELOCITY_OFFSET = 3;
const SHORT_NOTE_VELOCITY_OFFSET = -5;
const STRUM_DELAY_BEATS = 0.02;

function parseMelodyBar(melody: string, velocity: number, beatsPerBar: number): Note[] {
  const notes: Note[] = [];
  let beat = 0;
  for (const token of melody.split(' ')) {
    const [, pitch, beats] = MELODY_TOKEN_PATTERN.exec(token) ?? [];
    if (!pitch) throw new Error(`invalid token "${token}" in melody "${melody}"`);
    const beatCount = Number(beats);
    const velocityOffset =
      (beat === 0 ? DOWNBEAT_VELOCITY_OFFSET : 0) +
      (beatCount < 1 ? SHORT_NOTE_VELOCITY_OFFSET : 0);
    if (pitch !== REST) notes.push({ pitch, beat, beatCount, velocity: velocity + velocityOffset });
    beat += beatCount;
  }
  if (beat !== beatsPerBar) {
    throw new Error(`melody "${melody}" has ${beat} beats; expected ${beatsPerBar}`);
  }
  return notes;
}

function applyPattern(chord: string, pattern: PatternStep[]): Note[] {
  const pitches = chord.split(' ');
  return pattern.flatMap(({ beat, beatCount, voices, velocity }) =>
    voices.map((voice, index) => {
      const pitch = pitches[voice];
      if (!pitch) throw new Error(`chord "${chord}" has no voice ${voice}`);
      const delay = index * STRUM_DELAY_BEATS;
      return { pitch, beat: beat + delay, beatCount: beatCount - delay, velocity };
    }),
  );
}

/** Returns the notes of one repetition of `score`. */
export function arrangeScore({ sections, beatsPerBar }: Score): Arrangement {
  const arrangement: Arrangement = { melody: [], accompaniment: [] };
  const bars = sections.flatMap((section) => section.bars.map((bar) => ({ section, bar })));

  bars.forEach(({ section, bar: [chord, melody] }, barIndex) => {
    const velocityOffset = PHRASE_VELOCITY_OFFSETS[barIndex % PHRASE_VELOCITY_OFFSETS.length] ?? 0;
    const shiftNote = (note: Note): Note => ({
      ...note,
      beat: note.beat + barIndex * beatsPerBar,
      velocity: note.velocity + velocityOffset,
    });
    arrangement.melody.push(
      ...parseMelodyBar(melody, section.melodyVelocity, beatsPerBar).map(shiftNote),
    );
    arrangement.accompaniment.push(...applyPattern(chord, section.pattern).map(shiftNote));
  });
  return arrangement;
}
