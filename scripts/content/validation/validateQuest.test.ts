import type { QuestQuestionSource, QuestSource, SceneSource } from '../sources/schemas';
import { createQuestFile, listIssueLines } from '../testSupport/fixtures';

const { file, source: quest } = createQuestFile();
const scene = quest.scenes[1]!;
const QUESTION_FIELD = 'scenes[1].questions[2]';

function validateQuestWith(overrides: Partial<QuestSource>): string[] {
  return listIssueLines({ file, source: { ...quest, ...overrides } });
}

function validateSceneWith(overrides: Partial<SceneSource>): string[] {
  return validateQuestWith({ scenes: quest.scenes.with(1, { ...scene, ...overrides }) });
}

function validateQuestionWith(overrides: Partial<QuestQuestionSource>): string[] {
  return validateSceneWith({
    questions: scene.questions.with(2, { ...scene.questions[2]!, ...overrides }),
  });
}

function expectIssue(lines: string[], fieldAndMessage: string): void {
  expect(lines).toContainEqual(expect.stringContaining(`01.yaml: ${fieldAndMessage}`));
}

describe('quest', () => {
  it('accepts a valid quest', () => {
    expect(validateQuestWith({})).toEqual([]);
  });

  it('requires an id of at most 10', () => {
    expectIssue(validateQuestWith({ id: 11 }), 'id: Too big');
  });

  it('requires the file name to match the id', () => {
    expectIssue(validateQuestWith({ id: 2 }), 'id: expected file name "02.yaml"');
  });

  it('requires four scenes', () => {
    const lines = validateQuestWith({ scenes: quest.scenes.slice(1) });
    expectIssue(lines, 'scenes: expected 4, found 3');
  });

  it('requires each point of the block to be tested exactly twice', () => {
    expect(validateQuestionWith({ pointId: 'point-1' })).toEqual([
      '01.yaml: scenes: point "point-1" is tested 3 time(s); expected 2',
      '01.yaml: scenes: point "point-13" is tested 1 time(s); expected 2',
    ]);
  });
});

describe('scene', () => {
  it('requires ten questions', () => {
    const lines = validateSceneWith({ questions: scene.questions.slice(1) });
    expectIssue(lines, 'scenes[1].questions: expected 10, found 9');
  });

  it('requires an Ionicons glyph as iconName', () => {
    const lines = validateSceneWith({ iconName: 'teapot' });
    expectIssue(lines, 'scenes[1].iconName: "teapot" is not an Ionicons glyph');
  });

  it('requires a title of at most 14 characters', () => {
    expectIssue(validateSceneWith({ title: 'あ'.repeat(15) }), 'scenes[1].title: has 15');
  });

  it('requires a unique title', () => {
    expectIssue(validateSceneWith({ title: '場面1' }), 'scenes[1].title: duplicate scene title');
  });
});

describe('question', () => {
  it('requires an id derived from the quest id', () => {
    const lines = validateQuestionWith({ id: 'quest_02_q13' });
    expectIssue(lines, `${QUESTION_FIELD}.id: expected "quest_01_q" followed by digits`);
  });

  it('requires a point of the block', () => {
    const lines = validateQuestionWith({ pointId: 'point-21' });
    expectIssue(lines, `${QUESTION_FIELD}.pointId: "point-21" is not in the block of quest 1`);
  });

  it('requires the answer among the choices', () => {
    const lines = validateQuestionWith({ answer: '만' });
    expectIssue(lines, `${QUESTION_FIELD}.choices: choices do not include the answer`);
  });

  it('rejects emphasis in the explanation', () => {
    const lines = validateQuestionWith({ explanation: '**도**です。' });
    expectIssue(lines, `${QUESTION_FIELD}.explanation: leftover markup`);
  });

  it.each([
    ['exactly one blank', '頼みます。\n店員：네.\nあなた：물도요.', 'expected exactly one blank'],
    ['a situation line', 'スタッフ：네.\n店員：네.\nあなた：물____요.', 'line 1 must be'],
    ['the blank in the dialogue', '____を頼みます。\n店員：네.\nあなた：물요.', 'line 1 must be'],
    ['two dialogue lines', '頼みます。\nあなた：물____요.', 'has 1 dialogue line(s)'],
    ['a speaker on each line', '頼みます。\n店員: 네.\nあなた：물____요.', 'line 2 must have'],
    ['Korean on each line', '頼みます。\n店員：はい。\nあなた：물____요.', 'line 2 must have'],
  ])('requires a prompt with %s', (_, prompt, message) => {
    expectIssue(validateQuestionWith({ prompt }), `${QUESTION_FIELD}.prompt: ${message}`);
  });
});
