import { compileCourse } from './compileCourse';
import { createLessonFile, createQuestFile, SYLLABUS } from '../testSupport/fixtures';

const { index, lessons, quests } = compileCourse(
  [createLessonFile(3), createLessonFile(1), createQuestFile()],
  SYLLABUS,
);

it('indexes only the points that have a lesson, in syllabus order', () => {
  const shared = { level: 'beginner', testGrades: '1', title: '-고 싶다', meaningJa: '〜したい' };
  expect(index.points).toEqual([
    { id: 'point-1', order: 1, ...shared },
    { id: 'point-3', order: 3, ...shared },
  ]);
});

it('indexes a quest after the last point of its block', () => {
  expect(index.quests).toEqual([{ id: 1, afterOrder: 20, level: 'beginner' }]);
});

it('omits confusable points that have no lesson', () => {
  expect(lessons[0]?.confusableIds).toEqual(['point-3']);
});

it('converts the markup of an example and uses its id as the clip id', () => {
  expect(lessons[0]?.examples[0]).toEqual({
    id: 'point_1_e1',
    pointId: 'point-1',
    ko: { text: '개개 가고 싶어요.', emphasis: [{ start: 3, end: 9 }] },
    ja: { text: '行きたいです。', emphasis: [{ start: 0, end: 6 }] },
    pronunciation: '개개 가고시퍼요.',
    audioFile: 'point_1_e1',
  });
});

it('keeps the blank and the answer key of a question', () => {
  expect(lessons[0]?.questions[0]).toMatchObject({
    sentenceKo: '개개 ____.',
    answer: '보고 싶어요',
    acceptedAnswers: ['보고파요'],
    audioFile: 'point_1_q1',
  });
});

it('splits a quest prompt into the situation and the dialogue', () => {
  expect(quests[0]?.body.questions[0]).toEqual({
    id: 'quest_01_q01',
    questId: 1,
    pointId: 'point-1',
    scene: '場面1',
    situation: '注文をします。',
    dialogue: [
      { speaker: '店員', text: '어서 오세요.' },
      { speaker: 'あなた', text: '가____ 있어요?' },
    ],
    choices: ['도', '는', '가', '를'],
    answer: '도',
    explanation: '追加を表します。',
  });
});
