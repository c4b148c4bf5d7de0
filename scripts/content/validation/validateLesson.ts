import { QUESTIONS_PER_LESSON } from '@/content/types';
import { listCorrectAnswers } from '@/domain/grading';

import { EXAMPLES_PER_LESSON } from '../courseShape';
import { attachField, nestIssues, type FieldIssue } from '../issues';
import type { ValidationContext } from './context';
import {
  checkCount,
  checkEmphasizedText,
  checkFileName,
  checkItemId,
  checkTextWithBlank,
} from './fieldChecks';
import { checkExplanation, checkUsage } from './lessonTextChecks';
import { validateChoices } from './validateChoices';
import { validateVoicedSentence } from './validateVoicedSentence';
import { checkLeftoverMarkup } from '../markup/leftoverMarkup';
import type { ExampleSource, QuestionSource } from '../sources/schemas';
import { listVoicedSentences } from '../sources/sentences';
import type { LessonFile } from '../sources/sourceFiles';

/** Returns the Hangul words of `text`, each between two spaces. */
function delimitWords(text: string): string {
  return ` ${text.match(/\p{Script=Hangul}+/gu)?.join(' ') ?? text} `;
}

/** Compares whole words, because the hint `가다` legitimately contains the answer `가`. */
function checkInputHint(question: QuestionSource): string[] {
  const hintWords = delimitWords(question.inputHint);
  const leakErrors = listCorrectAnswers(question)
    .filter((answer) => hintWords.includes(delimitWords(answer)))
    .map((answer) => `contains the answer "${answer}"`);
  return [...leakErrors, ...checkLeftoverMarkup(question.inputHint)];
}

function validateExample({ id, ko, ja }: ExampleSource, idPrefix: string): FieldIssue[] {
  return [
    ...attachField('id', checkItemId(id, `${idPrefix}_e`)),
    ...attachField('ko', checkEmphasizedText(ko)),
    ...attachField('ja', checkEmphasizedText(ja)),
  ];
}

function validateQuestion(question: QuestionSource, idPrefix: string): FieldIssue[] {
  return [
    ...attachField('id', checkItemId(question.id, `${idPrefix}_q`)),
    ...attachField('sentenceKo', checkTextWithBlank(question.sentenceKo)),
    ...attachField('hintJa', checkEmphasizedText(question.hintJa)),
    ...attachField('inputHint', checkInputHint(question)),
    ...validateChoices(question.choices, question),
    ...attachField('explanation', checkLeftoverMarkup(question.explanation)),
  ];
}

export function validateLesson(
  { file, source }: LessonFile,
  { syllabus }: ValidationContext,
): FieldIssue[] {
  const point = syllabus.find(({ id }) => id === source.id);
  const hasConfusablePoints = point !== undefined && point.confusableIds.length > 0;
  const idPrefix = source.id.replaceAll('-', '_');

  return [
    ...attachField('id', point ? [] : [`"${source.id}" is not in the syllabus`]),
    ...attachField('id', checkFileName(file, source.id)),
    ...attachField('explanation', checkExplanation(source.explanation)),
    ...attachField('usage', checkUsage(source.usage, hasConfusablePoints)),
    ...attachField('examples', checkCount(source.examples.length, EXAMPLES_PER_LESSON)),
    ...source.examples.flatMap((example, index) =>
      nestIssues(`examples[${index}]`, validateExample(example, idPrefix)),
    ),
    ...attachField('questions', checkCount(source.questions.length, QUESTIONS_PER_LESSON)),
    ...source.questions.flatMap((question, index) =>
      nestIssues(`questions[${index}]`, validateQuestion(question, idPrefix)),
    ),
    ...listVoicedSentences(source).flatMap(validateVoicedSentence),
  ];
}
