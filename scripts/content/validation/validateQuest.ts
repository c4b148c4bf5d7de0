import { BLANK } from '@/content/types';

import { QUESTIONS_PER_SCENE, SCENES_PER_QUEST } from '../courseShape';
import { listSyllables } from '../hangul';
import { attachField, nestIssues, type FieldIssue } from '../issues';
import type { ValidationContext } from './context';
import { checkCount, checkFileName, checkItemId, checkTextWithBlank } from './fieldChecks';
import { validateChoices } from './validateChoices';
import { checkLeftoverMarkup } from '../markup/leftoverMarkup';
import { parseQuestPrompt } from '../sources/questPrompt';
import type { QuestQuestionSource, QuestSource, SceneSource } from '../sources/schemas';
import { fillBlank, listQuestQuestions } from '../sources/sentences';
import type { QuestFile } from '../sources/sourceFiles';
import { listQuestPoints, type SyllabusPoint } from '../sources/syllabus';

const QUESTIONS_PER_POINT = 2;
const MAX_SCENE_TITLE_LENGTH = 14;
const MIN_DIALOGUE_LINE_COUNT = 2;
const KANA_PATTERN = /[\p{Script=Hiragana}\p{Script=Katakana}]/u;

function checkPrompt({ prompt, answer }: QuestQuestionSource): string[] {
  const { situation, dialogue } = parseQuestPrompt(prompt);
  const errors = checkTextWithBlank(prompt);

  if (!KANA_PATTERN.test(situation) || situation.includes(BLANK) || /^.{1,8}：/.test(situation)) {
    errors.push('line 1 must be the situation in Japanese, without a speaker or the blank');
  }
  if (dialogue.length < MIN_DIALOGUE_LINE_COUNT) {
    errors.push(`has ${dialogue.length} dialogue line(s); expected ${MIN_DIALOGUE_LINE_COUNT}+`);
  }
  dialogue.forEach(({ speaker, text }, index) => {
    const isKorean = listSyllables(fillBlank(text, answer)).length > 0;
    if (speaker === '' || speaker.includes(BLANK) || !isKorean) {
      errors.push(`line ${index + 2} must have the format "speaker：Korean text"`);
    }
  });
  return errors;
}

function validateQuestion(question: QuestQuestionSource, idPrefix: string): FieldIssue[] {
  return [
    ...attachField('id', checkItemId(question.id, idPrefix)),
    ...attachField('prompt', checkPrompt(question)),
    ...validateChoices(question.choices, { answer: question.answer, acceptedAnswers: [] }),
    ...attachField('explanation', checkLeftoverMarkup(question.explanation)),
  ];
}

function checkSceneTitle(title: string, scenes: SceneSource[]): string[] {
  const errors = checkLeftoverMarkup(title);
  if (title.length > MAX_SCENE_TITLE_LENGTH) {
    errors.push(`has ${title.length} characters; expected at most ${MAX_SCENE_TITLE_LENGTH}`);
  }
  // A built question refers to its scene by title.
  if (scenes.filter((scene) => scene.title === title).length > 1) {
    errors.push(`duplicate scene title "${title}"`);
  }
  return errors;
}

function validateScenes(scenes: SceneSource[], iconNames: ReadonlySet<string>): FieldIssue[] {
  return scenes.flatMap(({ title, iconName, questions }, index) =>
    nestIssues(`scenes[${index}]`, [
      ...attachField('title', checkSceneTitle(title, scenes)),
      ...attachField(
        'iconName',
        iconNames.has(iconName) ? [] : [`"${iconName}" is not an Ionicons glyph`],
      ),
      ...attachField('questions', checkCount(questions.length, QUESTIONS_PER_SCENE)),
    ]),
  );
}

function validatePointCoverage(quest: QuestSource, syllabus: SyllabusPoint[]): FieldIssue[] {
  const pointIds = listQuestPoints(syllabus, quest.id).map(({ id }) => id);
  const entries = listQuestQuestions(quest);
  const issues: FieldIssue[] = entries
    .filter(({ question }) => !pointIds.includes(question.pointId))
    .map(({ itemField, question }) => ({
      field: `${itemField}.pointId`,
      message: `"${question.pointId}" is not in the block of quest ${quest.id}`,
    }));

  for (const pointId of pointIds) {
    const count = entries.filter(({ question }) => question.pointId === pointId).length;
    if (count !== QUESTIONS_PER_POINT) {
      const message = `point "${pointId}" is tested ${count} time(s); expected ${QUESTIONS_PER_POINT}`;
      issues.push({ field: 'scenes', message });
    }
  }
  return issues;
}

export function validateQuest(
  { file, source }: QuestFile,
  { syllabus, iconNames }: ValidationContext,
): FieldIssue[] {
  const paddedId = String(source.id).padStart(2, '0');
  return [
    ...attachField('id', checkFileName(file, paddedId)),
    ...attachField('scenes', checkCount(source.scenes.length, SCENES_PER_QUEST)),
    ...validateScenes(source.scenes, iconNames),
    ...listQuestQuestions(source).flatMap(({ itemField, question }) =>
      nestIssues(itemField, validateQuestion(question, `quest_${paddedId}_q`)),
    ),
    ...validatePointCoverage(source, syllabus),
  ];
}
