import { isAnswerCorrect, normalizeAnswer, type AnswerKey } from '@/domain/grading';

import { CHOICES_PER_QUESTION } from '../courseShape';
import { attachField, type FieldIssue } from '../issues';
import { checkCount } from './fieldChecks';
import { checkLeftoverMarkup } from '../markup/leftoverMarkup';

export function validateChoices(choices: string[], answerKey: AnswerKey): FieldIssue[] {
  const { answer, acceptedAnswers } = answerKey;
  const errors = checkCount(choices.length, CHOICES_PER_QUESTION);

  if (new Set(choices.map(normalizeAnswer)).size !== choices.length) {
    errors.push(`choices are not distinct: [${choices.join(', ')}]`);
  }
  if (!choices.includes(answer)) errors.push(`choices do not include the answer "${answer}"`);
  for (const choice of choices) {
    if (choice !== answer && isAnswerCorrect(choice, answerKey)) {
      errors.push(`distractor "${choice}" grades as correct`);
    }
  }
  return [
    ...attachField('choices', [...errors, ...choices.flatMap(checkLeftoverMarkup)]),
    ...attachField('acceptedAnswers', acceptedAnswers.flatMap(checkLeftoverMarkup)),
  ];
}
