import { createHash } from 'node:crypto';

import { parseRichText } from '../markup/richText';
import { listQuestQuestions } from '../sources/sentences';
import type { SourceFile } from '../sources/sourceFiles';
import { getPoint, type SyllabusPoint } from '../sources/syllabus';

/** What the learner sees of a question before answering it. */
export interface ReviewEntry {
  id: string;
  title: string;
  lines: string[];
  choices: string[];
}

/** Sorts by a seeded hash of each key, so the result does not depend on the order of `items`. */
function shuffleByKey<Item>(items: Item[], getKey: (item: Item) => string, seed: string): Item[] {
  return items
    .map((item) => ({
      item,
      hash: createHash('sha256')
        .update(`${seed}:${getKey(item)}`)
        .digest('hex'),
    }))
    .sort((left, right) => left.hash.localeCompare(right.hash))
    .map(({ item }) => item);
}

/** A quest entry has the scene title, because the point title would reveal the answer. */
export function listReviewEntries(
  sourceFile: SourceFile,
  syllabus: SyllabusPoint[],
): ReviewEntry[] {
  if (sourceFile.kind === 'quest') {
    return listQuestQuestions(sourceFile.source).map(({ sceneTitle, question }) => ({
      id: question.id,
      title: sceneTitle,
      lines: question.prompt.split('\n'),
      choices: question.choices,
    }));
  }
  const { title } = getPoint(syllabus, sourceFile.source.id);
  return sourceFile.source.questions.map(({ id, sentenceKo, hintJa, inputHint, choices }) => ({
    id,
    title,
    lines: [
      sentenceKo,
      `hintJa: ${parseRichText(hintJa).richText.text}`,
      `inputHint: ${inputHint}`,
    ],
    choices,
  }));
}

export function sampleEntries(entries: ReviewEntry[], count: number, seed: string): ReviewEntry[] {
  return shuffleByKey(entries, ({ id }) => id, seed).slice(0, count);
}

export function formatReviewEntry(
  { id, title, lines, choices }: ReviewEntry,
  seed: string,
): string {
  const shuffledChoices = shuffleByKey(choices, (choice) => `${id}:${choice}`, seed);
  return [`${id} [${title}]`, ...lines, `choices: ${shuffledChoices.join(' | ')}`].join('\n');
}
