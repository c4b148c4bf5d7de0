import type { Issue } from '../issues';
import { listQuestSentences, listVoicedSentences } from '../sources/sentences';
import type { SourceFile } from '../sources/sourceFiles';

/** Entries with the same `key` are duplicates. */
interface UniqueEntry {
  key: string;
  file: string;
  field: string;
  description: string;
}

function listUniqueEntries(sourceFile: SourceFile): UniqueEntry[] {
  const { file, kind, source } = sourceFile;
  const sentences = kind === 'lesson' ? listVoicedSentences(source) : listQuestSentences(source);
  return [
    { key: `${kind}:${source.id}`, file, field: 'id', description: `id "${source.id}"` },
    ...sentences.flatMap(({ id, itemField, field, text }) => [
      { key: `item:${id}`, file, field: `${itemField}.id`, description: `id "${id}"` },
      {
        key: `sentence:${text.replace(/[\s\p{P}]/gu, '')}`,
        file,
        field,
        description: `sentence "${text}"`,
      },
    ]),
  ];
}

/**
 * Reports each id and sentence of `sourceFiles` that occurs earlier in them or in `courseFiles`.
 * Spacing and punctuation are ignored. A source file replaces the course file with the same id.
 */
export function validateUniqueness(sourceFiles: SourceFile[], courseFiles: SourceFile[]): Issue[] {
  const replacedIds = new Set(sourceFiles.map(({ source }) => source.id));
  const firstEntries = new Map(
    courseFiles
      .filter(({ source }) => !replacedIds.has(source.id))
      .flatMap(listUniqueEntries)
      .map((entry) => [entry.key, entry]),
  );

  const issues: Issue[] = [];
  for (const entry of sourceFiles.flatMap(listUniqueEntries)) {
    const first = firstEntries.get(entry.key);
    if (first) {
      const message = `duplicate ${entry.description}, also in ${first.file}: ${first.field}`;
      issues.push({ file: entry.file, field: entry.field, message });
    } else {
      firstEntries.set(entry.key, entry);
    }
  }
  return issues;
}
