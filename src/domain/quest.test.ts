import {
  applyQuestScore,
  countTrophies,
  createQuestResult,
  drawQuestQuestions,
  getQuestIdForOrder,
  getQuestOrderRange,
  isBlockComplete,
  listMissingPoints,
} from './quest';
import { createSeededRandom } from '../../test/support/fakeDevice';
import { createStudiedRange, SYNTHETIC_POINTS } from '../../test/support/syntheticCourse';

describe('quest blocks', () => {
  it('assigns 20 consecutive points to each quest', () => {
    expect([1, 20, 21, 200].map(getQuestIdForOrder)).toEqual([1, 1, 2, 10]);
  });

  it('covers points 61 to 80 in quest 4', () => {
    expect(getQuestOrderRange(4)).toEqual({ firstOrder: 61, lastOrder: 80 });
  });

  it('keeps quest 1 locked while point 20 is unstudied', () => {
    expect(listMissingPoints(SYNTHETIC_POINTS, createStudiedRange(1, 19), 1)).toMatchObject([
      { order: 20 },
    ]);
  });

  it('unlocks quest 1 when points 1 to 20 are studied', () => {
    expect(listMissingPoints(SYNTHETIC_POINTS, createStudiedRange(1, 20), 1)).toEqual([]);
  });

  it('requires the earlier blocks of a learner who started at intermediate', () => {
    expect(listMissingPoints(SYNTHETIC_POINTS, createStudiedRange(61, 80), 4)).toEqual(
      SYNTHETIC_POINTS.slice(0, 60),
    );
  });

  it('completes a block with its own 20 points alone', () => {
    expect(isBlockComplete(SYNTHETIC_POINTS, createStudiedRange(61, 79), 4)).toBe(false);
    expect(isBlockComplete(SYNTHETIC_POINTS, createStudiedRange(61, 80), 4)).toBe(true);
  });
});

describe('drawQuestQuestions', () => {
  const questions = Array.from({ length: 40 }, (_, index) => ({
    index,
    pointId: `p${index % 20}`,
  }));

  it('draws one question for each of the 20 points', () => {
    const drawn = drawQuestQuestions(questions, createSeededRandom());
    expect(drawn).toHaveLength(20);
    expect(new Set(drawn.map(({ pointId }) => pointId)).size).toBe(20);
  });

  it('keeps the source order, which groups the scenes', () => {
    const indexes = drawQuestQuestions(questions, createSeededRandom()).map(({ index }) => index);
    expect(indexes).toEqual([...indexes].sort((a, b) => a - b));
  });

  it('reaches all 40 questions over repeated attempts', () => {
    const random = createSeededRandom();
    const draws = Array.from({ length: 20 }, () => drawQuestQuestions(questions, random));
    expect(new Set(draws.flat()).size).toBe(40);
  });
});

describe('quest results', () => {
  const firstTime = new Date('2027-01-11T00:00:00Z');
  const laterTime = new Date('2027-01-12T00:00:00Z');
  const failedResult = applyQuestScore(createQuestResult(1), 15, firstTime);
  const clearedResult = applyQuestScore(createQuestResult(2), 16, firstTime);

  it('fails at 15 of 20', () => {
    expect(failedResult).toEqual({ questId: 1, bestScore: 15, cleared: false, clearedAt: null });
  });

  it('clears at 16 of 20', () => {
    expect(clearedResult).toMatchObject({ cleared: true, clearedAt: firstTime.toISOString() });
  });

  it('keeps the trophy and bestScore after a lower score', () => {
    expect(applyQuestScore(clearedResult, 3, laterTime)).toEqual(clearedResult);
  });

  it('raises bestScore without changing clearedAt', () => {
    expect(applyQuestScore(clearedResult, 20, laterTime)).toEqual({
      ...clearedResult,
      bestScore: 20,
    });
  });

  it('counts a trophy for cleared quests only', () => {
    expect(countTrophies({ 1: failedResult, 2: clearedResult })).toBe(1);
  });
});
