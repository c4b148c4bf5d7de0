import { formatIssue } from '../issues';
import { validateSourceFiles } from './validateSourceFiles';
import type { SourceFile } from '../sources/sourceFiles';
import { CONTEXT, createLessonFile, createQuestFile } from '../testSupport/fixtures';

function validateFiles(sourceFiles: SourceFile[], courseFiles: SourceFile[] = []): string[] {
  return validateSourceFiles(sourceFiles, CONTEXT, courseFiles).map(formatIssue);
}

it('rejects a duplicate question id', () => {
  const lessonFile = createLessonFile();
  lessonFile.source.questions[1]!.id = 'point_1_q1';
  expect(validateFiles([lessonFile])).toEqual([
    'point-1.yaml: questions[1].id: duplicate id "point_1_q1", also in point-1.yaml: questions[0].id',
  ]);
});

it('rejects two source files with the same id', () => {
  const copy = { ...createLessonFile(), file: 'drafts/point-1.yaml' };
  expect(validateFiles([createLessonFile(), copy])).toContain(
    'drafts/point-1.yaml: id: duplicate id "point-1", also in point-1.yaml: id',
  );
});

it('rejects a sentence of the course that differs only in spacing and punctuation', () => {
  const courseFile = createLessonFile(2);
  courseFile.source.examples[3]!.ko = '개개 **보고싶어요**!';
  expect(validateFiles([createLessonFile(1)], [courseFile])).toEqual([
    'point-1.yaml: questions[0].sentenceKo: duplicate sentence "개개 보고 싶어요.", also in point-2.yaml: examples[3].ko',
  ]);
});

it('rejects a quest line with a blank that repeats a lesson sentence', () => {
  const courseFile = createLessonFile();
  courseFile.source.examples[0]!.ko = '가**도** 있어요?';
  expect(validateFiles([createQuestFile()], [courseFile])).toEqual([
    expect.stringContaining('01.yaml: scenes[0].questions[0].prompt: duplicate sentence'),
  ]);
});

it('replaces the course file that has the id of a source file', () => {
  const draft = { ...createLessonFile(), file: 'drafts/point-1.yaml' };
  expect(validateFiles([draft], [createLessonFile()])).toEqual([]);
});
