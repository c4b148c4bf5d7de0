import type { PatternStep, Score } from '../score';

const BOSSA_NOVA: PatternStep[] = [
  { beat: 0, beatCount: 2, voices: [0], velocity: 45 },
  { beat: 0, beatCount: 1.25, voices: [1, 2, 3], velocity: 33 },
  { beat: 1.5, beatCount: 1.25, voices: [1, 2, 3], velocity: 35 },
  { beat: 2, beatCount: 2, voices: [0], velocity: 40 },
  { beat: 3, beatCount: 1, voices: [1, 2, 3], velocity: 30 },
];

const FINGERPICKING: PatternStep[] = [
  { beat: 0, beatCount: 2, voices: [0], velocity: 45 },
  { beat: 0.5, beatCount: 2, voices: [1], velocity: 35 },
  { beat: 1, beatCount: 2, voices: [2], velocity: 36 },
  { beat: 1.5, beatCount: 1.5, voices: [3], velocity: 38 },
  { beat: 2, beatCount: 2, voices: [0], velocity: 38 },
  { beat: 2.5, beatCount: 1.5, voices: [1], velocity: 34 },
  { beat: 3, beatCount: 1, voices: [2, 3], velocity: 33 },
];

/** 午後のカフェ: a bossa nova for two nylon-string guitars in F major, in the form A A′ B and tag. */
export const AFTERNOON_CAFE: Score = {
  id: 'afternoon_cafe',
  program: 24,
  beatsPerMinute: 96,
  beatsPerBar: 4,
  reverbLevel: 40,
  sections: [
    // A: a syncopated motif and its sequence over I–vi–ii–V and iii–VI–ii–V.
    {
      pattern: BOSSA_NOVA,
      melodyVelocity: 80,
      bars: [
        ['F2 A3 C4 E4', 'r:0.5 A4:0.5 C5:0.5 E5:1.5 D5:0.5 C5:0.5'],
        ['D3 A3 C4 F4', 'A4:3 r:1'],
        ['G2 Bb3 D4 F4', 'r:0.5 Bb4:0.5 D5:0.5 F5:1.5 E5:0.5 D5:0.5'],
        ['C3 Bb3 D4 E4', 'G4:3 r:1'],
        ['A2 G3 C4 E4', 'r:0.5 C5:1 A4:0.5 C5:0.5 E5:1.5'],
        ['D3 F#3 C4 E4', 'D5:1.5 C5:0.5 A4:1 F#4:1'],
        ['G2 F3 Bb3 D4', 'G4:0.5 A4:0.5 Bb4:0.5 D5:1.5 Bb4:1'],
        ['C3 E3 Bb3 D4', 'A4:1.5 G4:1.5 r:1'],
      ],
    },
    // A′: the motif turns to the subdominant and closes on the tonic.
    {
      pattern: BOSSA_NOVA,
      melodyVelocity: 82,
      bars: [
        ['F2 A3 C4 E4', 'r:0.5 A4:0.5 C5:0.5 E5:1.5 D5:0.5 C5:0.5'],
        ['D3 A3 C4 F4', 'A4:2.5 G4:0.5 A4:0.5 C5:0.5'],
        ['C3 G3 Bb3 Eb4', 'Eb5:1.5 D5:1 C5:0.5 Bb4:0.5 G4:0.5'],
        ['F2 A3 C4 Eb4', 'A4:1.5 C5:1.5 r:1'],
        ['Bb2 A3 D4 F4', 'r:0.5 D5:0.5 F5:0.5 D5:1.5 C5:0.5 Bb4:0.5'],
        ['Bb2 G3 Db4 F4', 'Db5:1.5 C5:0.5 Bb4:1 G4:1'],
        ['C3 G3 Bb3 E4', 'A4:1.5 Bb4:0.5 A4:0.5 G4:1.5'],
        ['F2 A3 C4 D4', 'F4:3 r:1'],
      ],
    },
    // B: the relative minor, and back through the dominant of the dominant.
    {
      pattern: FINGERPICKING,
      melodyVelocity: 79,
      bars: [
        ['E2 G3 Bb3 D4', 'r:1 G4:0.5 Bb4:0.5 D5:2'],
        ['A2 G3 C#4 E4', 'C#5:1.5 E5:1.5 C#5:1'],
        ['D3 A3 C4 F4', 'D5:1.5 A4:2.5'],
        ['C3 A3 D4 F4', 'r:2 A4:0.5 C5:0.5 D5:1'],
        ['G2 B3 D4 F4', 'E5:1.5 D5:1 B4:1.5'],
        ['G2 F3 B3 E4', 'r:0.5 A4:0.5 B4:0.5 D5:1.5 E5:1'],
        ['G2 F3 Bb3 D4', 'F5:1.5 D5:1 Bb4:1.5'],
        ['C3 E3 Bb3 D4', 'C5:3 r:1'],
      ],
    },
    // Tag: a turnaround over a chromatic bass.
    {
      pattern: BOSSA_NOVA,
      melodyVelocity: 77,
      bars: [
        ['A2 G3 C4 E4', 'r:0.5 E5:1 C5:1 A4:1.5'],
        ['Ab2 F3 B3 D4', 'r:0.5 D5:1 B4:1 Ab4:1.5'],
        ['G2 F3 Bb3 D4', 'r:0.5 D5:1 Bb4:1 G4:0.5 A4:0.5 Bb4:0.5'],
        ['C3 E3 Bb3 D4', 'G4:2 r:2'],
      ],
    },
  ],
};
