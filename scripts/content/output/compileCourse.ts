import type { CourseIndex, Lesson, Quest, QuestBody } from '@/content/types';
import { getQuestOrderRange } from '@/domain/quest';

import { parseLessonText } from '../markup/lessonText';
import { parseRichText } from '../markup/richText';
import { parseQuestPrompt } from '../sources/questPrompt';
import type { LessonSource, QuestSource } from '../sources/schemas';
import { listQuestQuestions } from '../sources/sentences';
import { filterLessonFiles, filterQuestFiles, type SourceFile } from '../sources/sourceFiles';
import type { SyllabusPoint } from '../sources/syllabus';

export interface CompiledCourse {
  index: CourseIndex;
  lessons: Lesson[];
  quests: { id: number; body: QuestBody }[];
}

function compileLesson(source: LessonSource, confusableIds: string[]): Lesson {
  const pointId = source.id;
  return {
    pointId,
    speechRegister: source.speechRegister,
    confusableIds,
    explanation: parseLessonText(source.explanation).lessonText,
    usage: parseLessonText(source.usage).lessonText,
    examples: source.examples.map(({ id, ko, ja, pronunciation }) => ({
      id,
      pointId,
      ko: parseRichText(ko).richText,
      ja: parseRichText(ja).richText,
      pronunciation,
      audioFile: id,
    })),
    questions: source.questions.map((question) => ({
      id: question.id,
      pointId,
      sentenceKo: question.sentenceKo,
      hintJa: parseRichText(question.hintJa).richText,
      inputHint: question.inputHint,
      choices: question.choices,
      answer: question.answer,
      acceptedAnswers: question.acceptedAnswers,
      explanation: question.explanation,
      audioFile: question.id,
    })),
  };
}

function compileQuestBody(source: QuestSource): QuestBody {
  return {
    scenes: source.scenes.map(({ title, iconName }) => ({ title, iconName })),
    questions: listQuestQuestions(source).map(({ sceneTitle, question: { prompt, ...rest } }) => ({
      ...rest,
      questId: source.id,
      scene: sceneTitle,
      ...parseQuestPrompt(prompt),
    })),
  };
}

/** A quest has the level of the last point of its block. */
function compileQuestSummary(id: number, syllabus: SyllabusPoint[]): Quest {
  const afterOrder = getQuestOrderRange(id).lastOrder;
  const lastPoint = syllabus.find(({ order }) => order === afterOrder);
  if (!lastPoint) throw new Error(`quest ${id} requires a syllabus point with order ${afterOrder}`);
  return { id, afterOrder, level: lastPoint.level };
}

/** Compiles validated `sourceFiles`. A syllabus point without a lesson is omitted everywhere. */
export function compileCourse(
  sourceFiles: SourceFile[],
  syllabus: SyllabusPoint[],
): CompiledCourse {
  const lessonSources = new Map(
    filterLessonFiles(sourceFiles).map(({ source }) => [source.id, source]),
  );
  const questSources = filterQuestFiles(sourceFiles)
    .map(({ source }) => source)
    .sort((left, right) => left.id - right.id);

  const points = syllabus.flatMap(({ confusableIds, ...summary }) => {
    const source = lessonSources.get(summary.id);
    if (!source) return [];
    const availableIds = confusableIds.filter((id) => lessonSources.has(id));
    return { summary, lesson: compileLesson(source, availableIds) };
  });

  return {
    index: {
      points: points.map(({ summary }) => summary),
      quests: questSources.map(({ id }) => compileQuestSummary(id, syllabus)),
    },
    lessons: points.map(({ lesson }) => lesson),
    quests: questSources.map((source) => ({ id: source.id, body: compileQuestBody(source) })),
  };
}
