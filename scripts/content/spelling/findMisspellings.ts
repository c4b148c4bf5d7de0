import type { Issue } from '../issues';
import { listBlockTexts, parseLessonText } from '../markup/lessonText';
import { parseQuestPrompt } from '../sources/questPrompt';
import type { LessonSource, QuestSource } from '../sources/schemas';
import { fillBlank, listQuestQuestions, listVoicedSentences } from '../sources/sentences';
import type { SourceFile } from '../sources/sourceFiles';

export type SpellChecker = (word: string) => boolean;

interface KoreanText {
  field: string;
  text: string;
}

/** A translation in full-width parentheses or a pronunciation in square brackets. */
const ANNOTATION_PATTERN = /（[^）]*）|\[[^\]]*\]/g;

function listLessonTexts(lesson: LessonSource): KoreanText[] {
  const correctItems = (['explanation', 'usage'] as const).flatMap((field) =>
    listBlockTexts(parseLessonText(lesson[field]).lessonText, 'correctItem').map((text) => ({
      field,
      text: text.replace(ANNOTATION_PATTERN, ' ').trim(),
    })),
  );
  const acceptedSentences = lesson.questions.flatMap(({ sentenceKo, acceptedAnswers }, index) =>
    acceptedAnswers.map((answer, answerIndex) => ({
      field: `questions[${index}].acceptedAnswers[${answerIndex}]`,
      text: fillBlank(sentenceKo, answer),
    })),
  );
  return [...correctItems, ...listVoicedSentences(lesson), ...acceptedSentences];
}

function listQuestTexts(quest: QuestSource): KoreanText[] {
  return listQuestQuestions(quest).flatMap(({ itemField, question }) =>
    parseQuestPrompt(question.prompt).dialogue.map(({ text }) => ({
      field: `${itemField}.prompt`,
      text: fillBlank(text, question.answer),
    })),
  );
}

/** Omits words with digits or Latin letters, such as `3시에`, which the dictionary cannot judge. */
function listHangulWords(text: string): string[] {
  return (text.match(/[가-힣A-Za-z0-9]+/g) ?? []).filter((word) => /^[가-힣]+$/.test(word));
}

/** Checks the Korean that is presented as correct. Reports each word once for each file. */
export function findMisspellings(
  sourceFile: SourceFile,
  isSpelledCorrectly: SpellChecker,
): Issue[] {
  const { file, kind, source } = sourceFile;
  const skippedWords = new Set(source.allowedSpellings);
  const texts = kind === 'lesson' ? listLessonTexts(source) : listQuestTexts(source);

  const issues: Issue[] = [];
  for (const { field, text } of texts) {
    for (const word of listHangulWords(text)) {
      if (!skippedWords.has(word) && !isSpelledCorrectly(word)) {
        issues.push({ file, field, message: `unknown word "${word}" in "${text}"` });
      }
      skippedWords.add(word);
    }
  }
  return issues;
}
