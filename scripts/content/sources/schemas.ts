import { z } from 'zod';

import { SPEECH_REGISTERS } from '@/content/types';

import { QUEST_COUNT } from '../courseShape';

// The schemas check structure only. Counts and formats belong to the validation rules, because a
// schema failure hides every other issue of its file.

const textSchema = z.string().trim().min(1);

const exampleSchema = z.strictObject({
  id: textSchema,
  ko: textSchema,
  pronunciation: textSchema,
  ja: textSchema,
});

const questionSchema = z.strictObject({
  id: textSchema,
  sentenceKo: textSchema,
  pronunciation: textSchema,
  hintJa: textSchema,
  inputHint: textSchema,
  choices: z.array(textSchema),
  answer: textSchema,
  acceptedAnswers: z.array(textSchema),
  explanation: textSchema,
});

export const lessonSchema = z.strictObject({
  id: textSchema,
  speechRegister: z.enum(SPEECH_REGISTERS),
  explanation: textSchema,
  usage: textSchema,
  examples: z.array(exampleSchema),
  questions: z.array(questionSchema),
  allowedSpellings: z.array(textSchema).default([]),
});

const questQuestionSchema = z.strictObject({
  id: textSchema,
  pointId: textSchema,
  prompt: textSchema,
  choices: z.array(textSchema),
  answer: textSchema,
  explanation: textSchema,
});

const sceneSchema = z.strictObject({
  title: textSchema,
  iconName: textSchema,
  questions: z.array(questQuestionSchema),
});

export const questSchema = z.strictObject({
  id: z.int().min(1).max(QUEST_COUNT),
  scenes: z.array(sceneSchema),
  allowedSpellings: z.array(textSchema).default([]),
});

export type ExampleSource = z.infer<typeof exampleSchema>;
export type QuestionSource = z.infer<typeof questionSchema>;
export type LessonSource = z.infer<typeof lessonSchema>;
export type QuestQuestionSource = z.infer<typeof questQuestionSchema>;
export type SceneSource = z.infer<typeof sceneSchema>;
export type QuestSource = z.infer<typeof questSchema>;
