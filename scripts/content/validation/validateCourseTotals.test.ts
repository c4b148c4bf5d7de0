import { formatIssue } from '../issues';
import { validateCourseTotals } from './validateCourseTotals';
import { createLessonFile, createQuestFile } from '../testSupport/fixtures';

const lessonFiles = Array.from({ length: 200 }, () => createLessonFile());
const questFiles = Array.from({ length: 10 }, () => createQuestFile());

it('accepts 200 lessons with 1,000 questions and 10 quests with 400 questions', () => {
  expect(validateCourseTotals([...lessonFiles, ...questFiles])).toEqual([]);
});

it('rejects a course with a missing lesson', () => {
  expect(validateCourseTotals([...lessonFiles.slice(1), ...questFiles]).map(formatIssue)).toEqual([
    'content/points: lessons: expected 200, found 199',
    'content/points: questions: expected 1000, found 995',
  ]);
});

it('rejects a course with a missing quest', () => {
  expect(validateCourseTotals([...lessonFiles, ...questFiles.slice(1)]).map(formatIssue)).toEqual([
    'content/quests: quests: expected 10, found 9',
    'content/quests: questions: expected 400, found 360',
  ]);
});
