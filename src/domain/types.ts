export const LEVELS = ['beginner', 'intermediate', 'advanced'] as const;
export type Level = (typeof LEVELS)[number];

/** UTF-16 offsets into a string; `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}
