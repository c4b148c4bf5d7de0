export const LEVELS = ['beginner', 'intermediate', 'advanced'] as const;
export type Level = (typeof LEVELS)[number];

/** UTF-16 offsets into a string; `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

/** A calendar date in the device's time zone, as YYYY-MM-DD. Compares correctly as a string. */
export type LocalDate = string;

/** Returns a number in [0, 1), like `Math.random`. */
export type RandomSource = () => number;

export type ReviewIntervals = readonly [number, number, number];

export interface PointProgress {
  pointId: string;
  /** ISO 8601 timestamp of the first completed lesson. */
  studiedAt: string | null;
  /** Number of completed reviews, 0 to 3. */
  reviewStage: number;
  nextReviewAt: LocalDate | null;
  mastered: boolean;
  weak: boolean;
  /** Null until all five questions have been answered in one attempt. */
  lastScore: number | null;
}

/** A point that was never studied or starred has no entry. */
export type ProgressByPointId = Readonly<Record<string, PointProgress>>;

/** The part of a grammar point that the course rules read. */
export interface CoursePoint {
  id: string;
  order: number;
  level: Level;
}

export type AttemptKind = 'lesson' | 'review' | 'quest' | 'weak';

export interface Attempt {
  id: string;
  kind: AttemptKind;
  /** A point id, a quest id, or `all` for a drill of every weak point. */
  refId: string;
  startedAt: string;
  seconds: number;
  /** Number of questions whose first answer was correct. */
  correct: number;
  /** Number of questions answered. */
  total: number;
}

export interface AnswerRecord {
  questionId: string;
  firstAnswer: string;
  finalAnswer: string;
  correctFirst: boolean;
  correctFinal: boolean;
  usedTryAgain: boolean;
}

export type LessonField = 'explanation' | 'usage';

export interface Highlight extends TextRange {
  id: string;
  pointId: string;
  field: LessonField;
  highlightedText: string;
  createdAt: string;
}

export interface QuestResult {
  questId: number;
  bestScore: number;
  cleared: boolean;
  clearedAt: string | null;
}

export interface StudyDay {
  date: LocalDate;
  seconds: number;
  pointsStudied: number;
}
