import type { Level, TextRange } from '@/domain/types';

/** Marks the blank in `Question.sentenceKo` and `DialogueLine.text`. */
export const BLANK = '____';

/** The `DialogueLine.speaker` of the learner's own lines. */
export const LEARNER_SPEAKER = 'あなた';

export const SPEECH_REGISTERS = ['spoken', 'written', 'both'] as const;

export const QUESTIONS_PER_LESSON = 5;

/** Displayed text without markup, and the ranges of it that are emphasized. */
export interface RichText {
  text: string;
  emphasis: TextRange[];
}

/** The range of a `correctItem` or `wrongItem` excludes its ○ or × marker. */
export interface TextBlock extends TextRange {
  kind: 'paragraph' | 'heading' | 'note' | 'listItem' | 'correctItem' | 'wrongItem';
}

/** `rows[0]` is the header row. */
export interface TableBlock {
  kind: 'table';
  rows: TextRange[][];
}

export type LessonBlock = TextBlock | TableBlock;

/** `text` holds every block and table cell in reading order, separated by one line feed. */
export interface LessonText extends RichText {
  blocks: LessonBlock[];
}

/** One row of the index that loads at startup. */
export interface PointSummary {
  id: string;
  order: number;
  level: Level;
  testGrades: string;
  title: string;
  meaningJa: string;
}

export interface Example {
  id: string;
  pointId: string;
  ko: RichText;
  ja: RichText;
  pronunciation: string;
  /** The clip id. */
  audioFile: string;
}

export interface Question {
  id: string;
  pointId: string;
  sentenceKo: string;
  hintJa: RichText;
  inputHint: string;
  choices: string[];
  answer: string;
  acceptedAnswers: string[];
  explanation: string;
  /** The clip id. */
  audioFile: string;
}

export interface Lesson {
  pointId: string;
  speechRegister: (typeof SPEECH_REGISTERS)[number];
  confusableIds: string[];
  explanation: LessonText;
  usage: LessonText;
  examples: Example[];
  questions: Question[];
}

export interface QuestScene {
  title: string;
  /** An Ionicons glyph name. */
  iconName: string;
}

export interface DialogueLine {
  speaker: string;
  text: string;
}

export interface QuestQuestion {
  id: string;
  questId: number;
  pointId: string;
  /** The title of the scene. */
  scene: string;
  /** The first line of the source prompt. */
  situation: string;
  dialogue: DialogueLine[];
  choices: string[];
  answer: string;
  explanation: string;
}

/** One row of the index that loads at startup. */
export interface Quest {
  id: number;
  afterOrder: number;
  level: Level;
}

export interface QuestBody {
  scenes: QuestScene[];
  questions: QuestQuestion[];
}

export interface CourseIndex {
  points: PointSummary[];
  quests: Quest[];
}
