/**
 * `melody` lists `pitch:beats` tokens, where the pitch `r` is a rest. `chord` lists the pitches of
 * the accompaniment from the bass upward.
 */
export type Bar = [chord: string, melody: string];

/** One attack of the accompaniment, repeated in every bar of a section. */
export interface PatternStep {
  /** The offset from the start of the bar. */
  beat: number;
  beatCount: number;
  /** Indexes into the chord of the bar. Several voices are strummed in this order. */
  voices: number[];
  velocity: number;
}

export interface Section {
  pattern: PatternStep[];
  melodyVelocity: number;
  bars: Bar[];
}

export interface Score {
  /** The name of the output file, without its extension. */
  id: string;
  /** The zero-based General MIDI program. */
  program: number;
  beatsPerMinute: number;
  beatsPerBar: number;
  /** The MIDI reverb send level, from 0 to 127. */
  reverbLevel: number;
  sections: Section[];
}

export function countBeats({ sections, beatsPerBar }: Score): number {
  return sections.flatMap(({ bars }) => bars).length * beatsPerBar;
}

export function getLoopSeconds(score: Score): number {
  return (countBeats(score) * 60) / score.beatsPerMinute;
}
