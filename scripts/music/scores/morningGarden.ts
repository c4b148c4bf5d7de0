import type { PatternStep, Score } from '../score';

const EIGHTH_NOTE_ARPEGGIO: PatternStep[] = [
  { beat: 0, beatCount: 4, voices: [0], velocity: 40 },
  { beat: 0.5, beatCount: 2, voices: [1], velocity: 32 },
  { beat: 1, beatCount: 2, voices: [2], velocity: 34 },
  { beat: 1.5, beatCount: 2.5, voices: [3], velocity: 37 },
  { beat: 2.5, beatCount: 1.5, voices: [1], velocity: 30 },
  { beat: 3, beatCount: 1, voices: [2], velocity: 32 },
];

const ROLLED_CHORDS: PatternStep[] = [
  { beat: 0, beatCount: 4, voices: [0], velocity: 40 },
  { beat: 0.5, beatCount: 3.5, voices: [1], velocity: 33 },
  { beat: 1, beatCount: 2, voices: [2, 3], velocity: 34 },
  { beat: 3, beatCount: 1, voices: [2, 3], velocity: 30 },
];

/** 朝の庭: piano in D major, in the form A A′ B. */
export const MORNING_GARDEN: Score = {
  id: 'morning_garden',
  program: 0,
  beatsPerMinute: 80,
  beatsPerBar: 4,
  reverbLevel: 60,
  sections: [
    // A: the theme over a bass that descends by step to a half cadence.
    {
      pattern: EIGHTH_NOTE_ARPEGGIO,
      melodyVelocity: 67,
      bars: [
        ['D3 A3 D4 F#4', 'F#5:1.5 E5:0.5 D5:1 A4:1'],
        ['C#3 E3 A3 E4', 'E5:3 A4:0.5 C#5:0.5'],
        ['B2 F#3 A3 D4', 'D5:1.5 E5:0.5 F#5:1 A5:1'],
        ['A2 F#3 A3 C#4', 'F#5:3 r:1'],
        ['G2 D3 B3 D4', 'B4:1 D5:0.5 E5:0.5 G5:2'],
        ['F#2 D3 A3 D4', 'A5:1 F#5:0.5 E5:0.5 D5:2'],
        ['E2 E3 G3 D4', 'B4:1 D5:1 G5:1.5 F#5:0.5'],
        ['A2 E3 G3 D4', 'E5:3 r:1'],
      ],
    },
    // A′: the theme rises to its peak and closes through the minor subdominant.
    {
      pattern: EIGHTH_NOTE_ARPEGGIO,
      melodyVelocity: 70,
      bars: [
        ['D3 A3 D4 F#4', 'F#5:1.5 E5:0.5 D5:1 A4:1'],
        ['C#3 E3 A3 E4', 'E5:2 F#5:0.5 G5:0.5 A5:1'],
        ['B2 F#3 A3 D4', 'B5:1.5 A5:0.5 F#5:1 D5:1'],
        ['A2 F#3 C4 D4', 'A5:2 F#5:2'],
        ['G2 D3 B3 D4', 'G5:1.5 F#5:0.5 E5:1 D5:1'],
        ['G2 D3 Bb3 E4', 'Bb4:1 D5:1 E5:1.5 D5:0.5'],
        ['A2 E3 G3 C#4', 'E5:1.5 F#5:0.5 E5:1 C#5:1'],
        ['D3 F#3 A3 D4', 'D5:3 r:1'],
      ],
    },
    // B: a descending sequence, then a bass that ascends to the dominant for the repeat.
    {
      pattern: ROLLED_CHORDS,
      melodyVelocity: 65,
      bars: [
        ['G2 D3 B3 D4', 'r:1 B4:0.5 D5:0.5 A5:1 G5:1'],
        ['G2 E3 A3 C#4', 'E5:3 r:1'],
        ['F#2 E3 A3 C#4', 'r:1 A4:0.5 C#5:0.5 F#5:1 E5:1'],
        ['B2 F#3 A3 D4', 'D5:3 r:1'],
        ['E2 E3 G3 D4', 'r:1 G4:0.5 B4:0.5 E5:1 D5:1'],
        ['F#2 D3 A3 D4', 'A4:1 D5:1 A5:2'],
        ['G2 D3 B3 D4', 'G5:1.5 F#5:0.5 E5:1 B4:1'],
        ['A2 E3 G3 D4', 'D5:1 E5:2 r:1'],
      ],
    },
  ],
};
