import { QUESTIONS_PER_LESSON } from '@/content/types';

import { POINT_COUNT, QUEST_COUNT, QUESTIONS_PER_SCENE, SCENES_PER_QUEST } from '../courseShape';
import { attachField, attachFile, type Issue } from '../issues';
import { POINTS_DIRECTORY, QUESTS_DIRECTORY } from '../paths';
import { checkCount } from './fieldChecks';
import { listQuestQuestions } from '../sources/sentences';
import { filterLessonFiles, filterQuestFiles, type SourceFile } from '../sources/sourceFiles';

const LESSON_QUESTION_COUNT = POINT_COUNT * QUESTIONS_PER_LESSON;
const QUEST_QUESTION_COUNT = QUEST_COUNT * SCENES_PER_QUEST * QUESTIONS_PER_SCENE;

export function validateCourseTotals(sourceFiles: SourceFile[]): Issue[] {
  const lessons = filterLessonFiles(sourceFiles).map(({ source }) => source);
  const quests = filterQuestFiles(sourceFiles).map(({ source }) => source);
  const lessonQuestions = lessons.flatMap(({ questions }) => questions);
  const questQuestions = quests.flatMap(listQuestQuestions);

  return [
    ...attachFile(POINTS_DIRECTORY, [
      ...attachField('lessons', checkCount(lessons.length, POINT_COUNT)),
      ...attachField('questions', checkCount(lessonQuestions.length, LESSON_QUESTION_COUNT)),
    ]),
    ...attachFile(QUESTS_DIRECTORY, [
      ...attachField('quests', checkCount(quests.length, QUEST_COUNT)),
      ...attachField('questions', checkCount(questQuestions.length, QUEST_QUESTION_COUNT)),
    ]),
  ];
}
