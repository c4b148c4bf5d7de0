import {
  advanceQuestion,
  countCorrect,
  createRun,
  retryQuestion,
  revealAnswer,
  scoreCompletedPoints,
  submitAnswer,
} from './questionRun';

const QUESTIONS = [
  { id: 'q1', pointId: 'first', answer: '가요' },
  { id: 'q2', pointId: 'second', answer: '와요' },
  { id: 'q3', pointId: 'first', answer: '봐요' },
];
const initialRun = createRun(QUESTIONS, true);
const wrongRun = submitAnswer(initialRun, '가여');
const correctRun = submitAnswer(initialRun, '가요');

describe('submitAnswer', () => {
  it('scores a correct first answer', () => {
    expect(correctRun.phase).toBe('correct');
    expect(countCorrect(correctRun.answers)).toBe(1);
  });

  it('does not reveal the answer after a wrong one', () => {
    expect(wrongRun).toMatchObject({ phase: 'wrong', rejectedAnswers: ['가여'] });
  });

  it('reveals the answer at once when retries are not allowed', () => {
    expect(submitAnswer(createRun(QUESTIONS, false), '가여').phase).toBe('revealed');
  });

  it('ignores a second submission of a graded question', () => {
    expect(submitAnswer(wrongRun, '가요')).toBe(wrongRun);
    expect(submitAnswer(correctRun, '가여')).toBe(correctRun);
  });
});

describe('retryQuestion', () => {
  it('logs the first and the final answer after any number of retries', () => {
    const run = ['거요', '고요', '구요', '가요'].reduce(
      (previousRun, input) => submitAnswer(retryQuestion(previousRun), input),
      wrongRun,
    );
    expect(run.answers).toEqual([
      {
        questionId: 'q1',
        firstAnswer: '가여',
        finalAnswer: '가요',
        correctFirst: false,
        correctFinal: true,
        usedTryAgain: true,
      },
    ]);
  });

  it('gives no score for a corrected answer', () => {
    expect(countCorrect(submitAnswer(retryQuestion(wrongRun), '가요').answers)).toBe(0);
  });

  it('is refused after the answer is revealed', () => {
    expect(retryQuestion(revealAnswer(wrongRun)).phase).toBe('revealed');
  });
});

describe('revealAnswer', () => {
  it('is refused before an answer is given', () => {
    expect(revealAnswer(initialRun)).toBe(initialRun);
  });
});

describe('advanceQuestion', () => {
  it('is refused until the question is resolved', () => {
    expect(advanceQuestion(initialRun)).toBe(initialRun);
    expect(advanceQuestion(wrongRun)).toBe(wrongRun);
  });

  it('starts the next question without rejected answers', () => {
    expect(advanceQuestion(revealAnswer(wrongRun))).toMatchObject({
      index: 1,
      phase: 'answering',
      rejectedAnswers: [],
    });
  });

  it('stays on the last question', () => {
    const run = submitAnswer(createRun(QUESTIONS.slice(0, 1), true), '가요');
    expect(advanceQuestion(run)).toBe(run);
  });
});

describe('scoreCompletedPoints', () => {
  it('omits a point that has an unanswered question', () => {
    const run = submitAnswer(advanceQuestion(correctRun), '와요');
    expect(scoreCompletedPoints(run)).toEqual(new Map([['second', 1]]));
  });
});
