import { findMisspellings } from './findMisspellings';
import type { SourceFile } from '../sources/sourceFiles';
import { createLessonFile, createQuestFile } from '../testSupport/fixtures';

/** Returns the fields reported by a spell checker that rejects only `misspelledWord`. */
function listReportedFields(sourceFile: SourceFile, misspelledWord: string): string[] {
  return findMisspellings(sourceFile, (word) => word !== misspelledWord).map(({ field }) => field);
}

it.each([
  ['an example', '가고', 'examples[0].ko'],
  ['a question with its answer', '보고', 'questions[0].sentenceKo'],
  ['an accepted answer', '보고파요', 'questions[0].acceptedAnswers[0]'],
  ['a ○ item', '갖고', 'usage'],
])('reports a word of %s once', (_, word, field) => {
  expect(listReportedFields(createLessonFile(), word)).toEqual([field]);
});

it.each([
  ['the context lines', '오세요'],
  ['the line with the answer filled in', '가도'],
])('checks %s of a quest dialogue', (_, word) => {
  expect(listReportedFields(createQuestFile(), word)).toEqual(['scenes[0].questions[0].prompt']);
});

it.each([
  ['a distractor', '봐고'],
  ['a × item', '가방이'],
  ['a pronunciation', '가고시퍼요'],
])('does not check %s', (_, word) => {
  expect(listReportedFields(createLessonFile(), word)).toEqual([]);
});

it('does not check the annotations of a ○ item', () => {
  const lessonFile = createLessonFile();
  lessonFile.source.usage = '- ○ 먹고 [먹꼬]（먹꼬と読みます）';
  expect(listReportedFields(lessonFile, '먹꼬')).toEqual([]);
});

it('accepts the words in allowedSpellings and ignores unused entries', () => {
  const lessonFile = createLessonFile();
  lessonFile.source.allowedSpellings = ['보고파요', '저도요'];
  expect(listReportedFields(lessonFile, '보고파요')).toEqual([]);
});
