import { formatReviewEntry, listReviewEntries, sampleEntries } from './reviewEntries';
import { createLessonFile, createQuestFile, SYLLABUS } from '../testSupport/fixtures';

const lessonEntry = listReviewEntries(createLessonFile(), SYLLABUS)[0]!;
const questEntries = listReviewEntries(createQuestFile(), SYLLABUS);

it('prints only the id, point title, sentence, hints and choices of a lesson question', () => {
  expect(formatReviewEntry(lessonEntry, '1').split('\n')).toEqual([
    'point_1_q1 [-고 싶다]',
    '개개 ____.',
    'hintJa: 映画を見たいです。',
    'inputHint: 보다・ヘヨ体',
    expect.stringMatching(/^choices: ([^|]+\| ){3}[^|]+$/),
  ]);
});

it('prints the scene title instead of the point title of a quest question', () => {
  expect(formatReviewEntry(questEntries[0]!, '1')).toMatch(/^quest_01_q01 \[場面1\]\n注文/);
});

it('orders the choices independently of their source order', () => {
  const reversedEntry = { ...lessonEntry, choices: lessonEntry.choices.toReversed() };
  expect(formatReviewEntry(reversedEntry, '1')).toBe(formatReviewEntry(lessonEntry, '1'));
});

it('samples the requested number of distinct questions', () => {
  expect(new Set(sampleEntries(questEntries, 10, '1')).size).toBe(10);
});

it('draws the same sample for the same seed only', () => {
  expect(sampleEntries(questEntries, 10, '1')).toEqual(sampleEntries(questEntries, 10, '1'));
  expect(sampleEntries(questEntries, 10, '1')).not.toEqual(sampleEntries(questEntries, 10, '2'));
});
