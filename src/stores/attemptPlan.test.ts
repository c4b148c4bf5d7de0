import { loadLesson, POINTS, QUESTS } from '@/content/course';

import { isQuestQuestion, prepareQuestions, type AttemptPlan } from './attemptPlan';
import { createSeededRandom } from '../../test/support/fakeDevice';

const pointIds = POINTS.slice(0, 3).map(({ id }) => id);
const [pointId] = pointIds;

function listSourceIds(ids: string[]) {
  return ids.flatMap((id) => loadLesson(id).questions.map((question) => question.id));
}

function listAskedIds(plan: AttemptPlan, random = createSeededRandom()) {
  return prepareQuestions(plan, random).map(({ id }) => id);
}

it('asks the questions of a lesson in source order', () => {
  expect(listAskedIds({ type: 'lesson', pointId })).toEqual(listSourceIds([pointId]));
});

it.each<[AttemptPlan, string[]]>([
  [{ type: 'review', pointId }, listSourceIds([pointId])],
  [{ type: 'drill', pointIds }, listSourceIds(pointIds)],
])('asks every question of %j once, shuffled per attempt', (plan, sourceIds) => {
  const random = createSeededRandom();
  const askedIds = listAskedIds(plan, random);
  expect(listAskedIds(plan, random)).not.toEqual(askedIds);
  expect(askedIds.sort()).toEqual([...sourceIds].sort());
});

it('moves the answer to each of the four choice indexes over repeated attempts', () => {
  const random = createSeededRandom();
  const answerIndexes = Array.from({ length: 40 }, () => {
    const [{ choices, answer }] = prepareQuestions({ type: 'lesson', pointId }, random);
    return choices.indexOf(answer);
  });
  expect(new Set(answerIndexes)).toEqual(new Set([0, 1, 2, 3]));
});

describe.each(QUESTS)('quest $id', ({ id: questId, afterOrder }) => {
  const questions = prepareQuestions({ type: 'quest', questId }, createSeededRandom()).filter(
    isQuestQuestion,
  );

  it('asks one question for each point of its block', () => {
    const blockIds = POINTS.slice(afterOrder - 20, afterOrder).map(({ id }) => id);
    expect(questions.map((question) => question.pointId).sort()).toEqual(blockIds.sort());
  });

  it('groups its questions by scene', () => {
    const scenes = questions.map(({ scene }) => scene);
    expect(scenes.filter((scene, index) => scene !== scenes[index - 1])).toEqual([
      ...new Set(scenes),
    ]);
  });
});
