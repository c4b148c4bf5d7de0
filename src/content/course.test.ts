import { readdirSync } from 'node:fs';
import path from 'node:path';

import { findInputProblem, isAnswerCorrect } from '@/domain/grading';

import { getPoint, loadLesson, loadQuest, POINTS, QUESTS } from './course';
import { clipLoaders } from './generated/clipLoaders';
import { listDistractors } from '../../test/support/courseQuestions';

const lessons = POINTS.map(({ id }) => loadLesson(id));
const lessonQuestions = lessons.flatMap(({ questions }) => questions);
const questQuestions = QUESTS.flatMap(({ id }) => loadQuest(id).questions);

describe('the course index', () => {
  it('numbers 200 points from 1', () => {
    expect(POINTS.map(({ order }) => order)).toEqual(
      Array.from({ length: 200 }, (_, index) => index + 1),
    );
  });

  it('has 60 beginner, 100 intermediate and 40 advanced points, in that order', () => {
    expect(POINTS.map(({ level }) => level)).toEqual([
      ...Array(60).fill('beginner'),
      ...Array(100).fill('intermediate'),
      ...Array(40).fill('advanced'),
    ]);
  });

  it('has a quest after every 20th point', () => {
    expect(QUESTS.map(({ afterOrder }) => afterOrder)).toEqual([
      20, 40, 60, 80, 100, 120, 140, 160, 180, 200,
    ]);
  });

  it.each([
    ['getPoint', () => getPoint('missing'), '"missing"'],
    ['loadLesson', () => loadLesson('missing'), '"missing"'],
    ['loadQuest', () => loadQuest(11), '11'],
  ])('%s names an unknown id in its error', (_name, load, expectedId) => {
    expect(load).toThrow(expectedId);
  });

  it('evaluates no lesson or quest body until one is loaded', () => {
    const evaluatedPaths: string[] = [];
    const bodyPaths = [
      ...POINTS.map(({ id }) => `./generated/points/${id}.json`),
      ...QUESTS.map(({ id }) => `./generated/quests/${id}.json`),
    ];
    jest.resetModules();
    for (const bodyPath of bodyPaths) jest.doMock(bodyPath, () => evaluatedPaths.push(bodyPath));

    const course = jest.requireActual<typeof import('./course')>('./course');
    expect(evaluatedPaths).toEqual([]);
    course.loadLesson('ida');
    expect(evaluatedPaths).toEqual(['./generated/points/ida.json']);

    for (const bodyPath of bodyPaths) jest.dontMock(bodyPath);
  });
});

describe.each([
  ['lesson', 1000, lessonQuestions],
  ['quest', 400, questQuestions.map((question) => ({ ...question, acceptedAnswers: [] }))],
])('%s questions', (_, questionCount, questions) => {
  /** Returns `id: input` for each input that matches, so that a failure names the question. */
  function findInputs(listInputs, matches: (input: string, question) => boolean) {
    return questions.flatMap((question) =>
      listInputs(question)
        .filter((input) => matches(input, question))
        .map((input) => `${question.id}: ${input}`),
    );
  }

  function listAnswers({ answer, acceptedAnswers }) {
    return [answer, ...acceptedAnswers];
  }

  it(`have ${questionCount} distinct ids`, () => {
    expect(new Set(questions.map(({ id }) => id)).size).toBe(questionCount);
  });

  it('offer the answer and three distinct distractors', () => {
    const malformed = questions.filter(
      (question) =>
        question.choices.length !== 4 ||
        new Set(listDistractors(question)).size !== 3 ||
        !question.choices.includes(question.answer),
    );
    expect(malformed).toEqual([]);
  });

  it.each(['NFC', 'NFD'])('grade every answer and accepted answer in %s as correct', (form) => {
    expect(
      findInputs(
        listAnswers,
        (input, question) => !isAnswerCorrect(input.normalize(form), question),
      ),
    ).toEqual([]);
  });

  it('grade every distractor as wrong', () => {
    expect(findInputs(listDistractors, isAnswerCorrect)).toEqual([]);
  });

  it('allow every choice and accepted answer to be submitted', () => {
    expect(
      findInputs(
        ({ choices, acceptedAnswers }) => [...choices, ...acceptedAnswers],
        (input) => findInputProblem(input) !== null,
      ),
    ).toEqual([]);
  });
});

describe('clip ids', () => {
  const clipIds = lessons
    .flatMap(({ examples, questions }) => [...examples, ...questions])
    .map(({ audioFile }) => audioFile)
    .sort();

  it('are unique for the 800 examples and 1,000 questions', () => {
    expect(clipIds).toHaveLength(1800);
    expect(new Set(clipIds).size).toBe(1800);
  });

  it('are valid Android resource names', () => {
    expect(clipIds.filter((clipId) => !/^[a-z][a-z0-9_]*$/.test(clipId))).toEqual([]);
  });

  it('each have a loader', () => {
    expect(Object.keys(clipLoaders).sort()).toEqual(clipIds);
  });

  it('each have a bundled file', () => {
    const fileNames = new Set(readdirSync(path.join(__dirname, '../../assets/audio')));
    expect(clipIds.filter((clipId) => !fileNames.has(`${clipId}.mp3`))).toEqual([]);
  });
});
