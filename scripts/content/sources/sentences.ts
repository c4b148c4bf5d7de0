import { BLANK } from '@/content/types';

import { parseQuestPrompt } from './questPrompt';
import type { LessonSource, QuestQuestionSource, QuestSource } from './schemas';
import { parseRichText } from '../markup/richText';

/** The Korean sentence of an example or question, without markup and with the answer filled in. */
export interface Sentence {
  id: string;
  /** The path of the example or question, such as `examples[0]`. */
  itemField: string;
  /** The path of the source text, such as `examples[0].ko`. */
  field: string;
  text: string;
}

export interface VoicedSentence extends Sentence {
  pronunciation: string;
}

export interface QuestQuestionEntry {
  itemField: string;
  sceneTitle: string;
  question: QuestQuestionSource;
}

export function fillBlank(text: string, answer: string): string {
  return text.replace(BLANK, () => answer);
}

export function listVoicedSentences({ examples, questions }: LessonSource): VoicedSentence[] {
  return [
    ...examples.map(({ id, ko, pronunciation }, index) => ({
      id,
      itemField: `examples[${index}]`,
      field: `examples[${index}].ko`,
      text: parseRichText(ko).richText.text,
      pronunciation,
    })),
    ...questions.map(({ id, sentenceKo, answer, pronunciation }, index) => ({
      id,
      itemField: `questions[${index}]`,
      field: `questions[${index}].sentenceKo`,
      text: fillBlank(sentenceKo, answer),
      pronunciation,
    })),
  ];
}

export function listQuestQuestions({ scenes }: QuestSource): QuestQuestionEntry[] {
  return scenes.flatMap(({ title, questions }, sceneIndex) =>
    questions.map((question, index) => ({
      itemField: `scenes[${sceneIndex}].questions[${index}]`,
      sceneTitle: title,
      question,
    })),
  );
}

/** Returns the dialogue line with the blank for each question. The other lines are context. */
export function listQuestSentences(quest: QuestSource): Sentence[] {
  return listQuestQuestions(quest).map(({ itemField, question: { id, prompt, answer } }) => {
    const line = parseQuestPrompt(prompt).dialogue.find(({ text }) => text.includes(BLANK));
    return {
      id,
      itemField,
      field: `${itemField}.prompt`,
      text: fillBlank(line?.text ?? prompt, answer),
    };
  });
}
