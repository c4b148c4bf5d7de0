import type { ExampleSource, LessonSource, QuestionSource } from '../sources/schemas';
import { createLessonFile, listIssueLines } from '../testSupport/fixtures';

const { file, source: lesson } = createLessonFile();

function validateLessonWith(overrides: Partial<LessonSource>): string[] {
  return listIssueLines({ file, source: { ...lesson, ...overrides } });
}

function validateExampleWith(overrides: Partial<ExampleSource>): string[] {
  return validateLessonWith({
    examples: lesson.examples.with(1, { ...lesson.examples[1]!, ...overrides }),
  });
}

function validateQuestionWith(overrides: Partial<QuestionSource>): string[] {
  return validateLessonWith({
    questions: lesson.questions.with(2, { ...lesson.questions[2]!, ...overrides }),
  });
}

function expectIssue(lines: string[], fieldAndMessage: string): void {
  expect(lines).toContainEqual(expect.stringContaining(`point-1.yaml: ${fieldAndMessage}`));
}

describe('lesson', () => {
  it('accepts a valid lesson', () => {
    expect(validateLessonWith({})).toEqual([]);
  });

  it('reports all issues of a file at once', () => {
    expect(validateLessonWith({ explanation: '短い', examples: [], questions: [] })).toHaveLength(
      3,
    );
  });

  it('requires an id from the syllabus', () => {
    expectIssue(validateLessonWith({ id: 'unknown' }), 'id: "unknown" is not in the syllabus');
  });

  it('requires the file name to match the id', () => {
    expect(listIssueLines({ file: 'drafts/other.yaml', source: lesson })).toEqual([
      'drafts/other.yaml: id: expected file name "point-1.yaml"',
    ]);
  });

  it('requires four examples', () => {
    const lines = validateLessonWith({ examples: lesson.examples.slice(1) });
    expectIssue(lines, 'examples: expected 4, found 3');
  });

  it('requires five questions', () => {
    const lines = validateLessonWith({ questions: lesson.questions.slice(1) });
    expectIssue(lines, 'questions: expected 5, found 4');
  });

  it('requires NFC text', () => {
    const lines = validateQuestionWith({ explanation: '가다'.normalize('NFD') });
    expectIssue(lines, 'questions[2].explanation: text is not in Unicode NFC');
  });

  it('requires a glyph in the font for every character', () => {
    const lines = validateExampleWith({ ja: '**🌱**' });
    expectIssue(lines, 'examples[1].ja: the font has no glyph for "🌱" (U+1F331)');
  });
});

describe('explanation and usage', () => {
  it.each([149, 351])('rejects an explanation of %i characters', (length) => {
    const lines = validateLessonWith({ explanation: 'あ'.repeat(length) });
    expectIssue(lines, `explanation: has ${length} displayed characters; expected 150 to 350`);
  });

  it('counts neither markup nor block separators toward the length', () => {
    const explanation = `**${'あ'.repeat(175)}**\n\n> ${'い'.repeat(175)}`;
    expect(validateLessonWith({ explanation })).toEqual([]);
  });

  it.each([
    ['shorter than 350', 1],
    ['longer than 900', 900],
  ])('rejects a usage %s characters', (_, paragraphLength) => {
    const usage = lesson.usage.replace(/あ+/, 'あ'.repeat(paragraphLength));
    expect(validateLessonWith({ usage })).toEqual([
      expect.stringMatching(/^point-1.yaml: usage: has \d+ .* expected 350 to 900$/),
    ]);
  });

  it.each(['作り方', '間違えやすいポイント', '似ている文法'])('requires the heading %s', (text) => {
    const lines = validateLessonWith({ usage: lesson.usage.replace(`## ${text}`, text) });
    expectIssue(lines, `usage: missing heading "## ${text}"`);
  });

  it('does not require 似ている文法 for a point without confusable points', () => {
    const lessonFile = createLessonFile(2);
    lessonFile.source.usage = lesson.usage.replace('## 似ている文法', '');
    expect(listIssueLines(lessonFile)).toEqual([]);
  });

  it('requires a table in usage', () => {
    const lines = validateLessonWith({ usage: lesson.usage.replace(/^\|.*$/gm, '') });
    expectIssue(lines, 'usage: expected a table');
  });

  it('requires a × item directly followed by a ○ item in usage', () => {
    const lines = validateLessonWith({ usage: lesson.usage.replace('- ○', '- 説明\n- ○') });
    expectIssue(lines, 'usage: expected a "- × " item directly followed');
  });

  it('rejects leftover markup', () => {
    const lines = validateLessonWith({ explanation: `${lesson.explanation}**고` });
    expectIssue(lines, 'explanation: leftover markup "**"');
  });
});

describe('example', () => {
  it('requires an id derived from the point id', () => {
    const lines = validateExampleWith({ id: 'Point-1_e2' });
    expectIssue(lines, 'examples[1].id: expected "point_1_e" followed by digits');
  });

  it.each(['ko', 'ja'])('requires emphasis in %s', (field) => {
    const lines = validateExampleWith({ [field]: '가요.' });
    expectIssue(lines, `examples[1].${field}: expected at least one **emphasis**`);
  });

  it('allows only Hangul, spaces and sentence punctuation in the voiced sentence', () => {
    const lines = validateExampleWith({ ko: '3시에 **가고 싶어요**.' });
    expectIssue(lines, 'examples[1].ko: expected only Hangul syllables');
  });
});

describe('pronunciation', () => {
  it('requires the syllable count of the sentence with the answer filled in', () => {
    const lines = validateQuestionWith({ pronunciation: '개걔 보고파요.' });
    expectIssue(
      lines,
      'questions[2].pronunciation: has 6 syllables, but "개걔 보고 싶어요." has 7',
    );
  });

  it.each(['싶', '닭', '있'])('rejects the final consonant of %s', (syllable) => {
    const lines = validateExampleWith({ pronunciation: `개갸 가고${syllable}어요.` });
    expectIssue(lines, `examples[1].pronunciation: "${syllable}" has a final consonant outside`);
  });

  it('allows only Hangul, spaces and sentence punctuation', () => {
    const lines = validateExampleWith({ pronunciation: '[개갸 가고시퍼요]' });
    expectIssue(lines, 'examples[1].pronunciation: expected only Hangul syllables');
  });
});

describe('question', () => {
  it('requires an id derived from the point id', () => {
    const lines = validateQuestionWith({ id: 'point_1_e9' });
    expectIssue(lines, 'questions[2].id: expected "point_1_q" followed by digits');
  });

  it.each(['영화를 봐요.', '____ ____.', '영화를 _____.'])(
    'requires exactly one blank, unlike "%s"',
    (sentenceKo) => {
      const lines = validateQuestionWith({ sentenceKo });
      expectIssue(lines, 'questions[2].sentenceKo: expected exactly one blank');
    },
  );

  it('requires emphasis in hintJa', () => {
    const lines = validateQuestionWith({ hintJa: '見たいです。' });
    expectIssue(lines, 'questions[2].hintJa: expected at least one **emphasis**');
  });

  it.each(['sentenceKo', 'inputHint', 'explanation'])('rejects emphasis in %s', (field) => {
    const lines = validateQuestionWith({ [field]: '**보다**' });
    expectIssue(lines, `questions[2].${field}: leftover markup`);
  });

  it.each(['보고 싶어요', '보고파요'])('rejects an inputHint with the answer %s', (answer) => {
    const lines = validateQuestionWith({ inputHint: `${answer}・ヘヨ体` });
    expectIssue(lines, `questions[2].inputHint: contains the answer "${answer}"`);
  });

  it('accepts an inputHint whose dictionary form starts with the answer', () => {
    const lines = validateQuestionWith({ inputHint: '가다・タメ口', acceptedAnswers: ['가'] });
    expect(lines).toEqual([]);
  });

  it('requires four choices', () => {
    const lines = validateQuestionWith({ choices: ['보고 싶어요', '봐요', '봤어요'] });
    expectIssue(lines, 'questions[2].choices: expected 4, found 3');
  });

  it('requires distinct choices', () => {
    const lines = validateQuestionWith({ choices: ['보고 싶어요', '봐요', '봐요', '봤어요'] });
    expectIssue(lines, 'questions[2].choices: choices are not distinct');
  });

  it('requires the answer among the choices', () => {
    const lines = validateQuestionWith({ choices: ['봐', '봐요', '봅니다', '봤어요'] });
    expectIssue(lines, 'questions[2].choices: choices do not include the answer');
  });

  it('rejects a distractor that grades as correct', () => {
    const lines = validateQuestionWith({ acceptedAnswers: ['봤어요.'] });
    expectIssue(lines, 'questions[2].choices: distractor "봤어요" grades as correct');
  });
});
