import type { PatternStep, Score } from '../score';

const QUARTER_NOTE_ARPEGGIO: PatternStep[] = [
  { beat: 0, beatCount: 3, voices: [0], velocity: 50 },
  { beat: 1, beatCount: 2, voices: [1], velocity: 42 },
  { beat: 2, beatCount: 1, voices: [2], velocity: 41 },
];

const EIGHTH_NOTE_ARPEGGIO: PatternStep[] = [
  { beat: 0, beatCount: 3, voices: [0], velocity: 50 },
  { beat: 0.5, beatCount: 1, voices: [1], velocity: 39 },
  { beat: 1, beatCount: 1, voices: [2], velocity: 42 },
  { beat: 1.5, beatCount: 1.5, voices: [1], velocity: 37 },
  { beat: 2, beatCount: 1, voices: [2], velocity: 39 },
];

/** 夜の漢江: a slow waltz for music box in A minor, in the form A A′ B A″. */
export const NIGHT_RIVER: Score = {
  id: 'night_river',
  program: 10,
  beatsPerMinute: 72,
  beatsPerBar: 3,
  reverbLevel: 90,
  sections: [
    // A: the theme in the natural minor, ending on the minor dominant.
    {
      pattern: QUARTER_NOTE_ARPEGGIO,
      melodyVelocity: 60,
      bars: [
        ['A3 E4 C5', 'E5:2 A5:1'],
        ['G3 E4 B4', 'B5:1.5 A5:0.5 G5:1'],
        ['F3 C4 A4', 'A5:2 E5:1'],
        ['C4 E4 G4', 'G5:3'],
        ['D4 F4 A4', 'F5:1 A5:1 C6:1'],
        ['C4 E4 A4', 'A5:1.5 G5:0.5 E5:1'],
        ['D4 F4 A4', 'F5:1.5 E5:0.5 D5:1'],
        ['B3 G4 B4', 'E5:3'],
      ],
    },
    // A′: the theme reaches the upper octave and closes on the tonic.
    {
      pattern: QUARTER_NOTE_ARPEGGIO,
      melodyVelocity: 61,
      bars: [
        ['A3 E4 C5', 'E5:2 A5:1'],
        ['G3 E4 B4', 'B5:1.5 C6:0.5 D6:1'],
        ['F3 C4 A4', 'E6:2 C6:1'],
        ['C4 E4 G4', 'G5:2 E5:1'],
        ['D4 F4 A4', 'F5:1 D5:1 A5:1'],
        ['E4 G4 B4', 'G5:1.5 A5:0.5 B5:1'],
        ['A3 E4 B4', 'A5:3'],
        ['A3 E4 C5', 'r:1 E5:1 G5:1'],
      ],
    },
    // B: the relative major, with the accompaniment in eighth notes.
    {
      pattern: EIGHTH_NOTE_ARPEGGIO,
      melodyVelocity: 62,
      bars: [
        ['F3 C4 A4', 'A5:1 C6:1.5 E6:0.5'],
        ['G3 D4 B4', 'D6:2 B5:1'],
        ['G3 E4 B4', 'G5:1 B5:1.5 D6:0.5'],
        ['A3 E4 C5', 'C6:2 A5:1'],
        ['D4 F4 A4', 'F5:1 A5:1 C6:1'],
        ['B3 D4 G4', 'D6:1.5 C6:0.5 B5:1'],
        ['C4 E4 G4', 'C6:3'],
        ['B3 E4 G#4', 'B5:2 G#5:1'],
      ],
    },
    // A″: the theme descends and pauses on the dominant for the repeat.
    {
      pattern: QUARTER_NOTE_ARPEGGIO,
      melodyVelocity: 58,
      bars: [
        ['A3 E4 C5', 'A5:2 E5:1'],
        ['G3 E4 B4', 'B5:1.5 A5:0.5 G5:1'],
        ['F3 C4 A4', 'A5:2 C6:1'],
        ['C4 E4 G4', 'G5:2 E5:1'],
        ['D4 F4 A4', 'F5:1.5 E5:0.5 D5:1'],
        ['C4 E4 A4', 'C5:1 E5:1 A5:1'],
        ['B3 E4 A4', 'E5:3'],
        ['B3 E4 G4', 'B4:2 D5:1'],
      ],
    },
  ],
};
