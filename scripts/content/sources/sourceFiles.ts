import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { parseDocument } from 'yaml';
import { z } from 'zod';

import { exitOnIssues, type Issue } from '../issues';
import { POINTS_DIRECTORY, QUESTS_DIRECTORY } from '../paths';
import { lessonSchema, questSchema, type LessonSource, type QuestSource } from './schemas';

export interface LessonFile {
  kind: 'lesson';
  file: string;
  source: LessonSource;
}

export interface QuestFile {
  kind: 'quest';
  file: string;
  source: QuestSource;
}

export type SourceFile = LessonFile | QuestFile;

/** A file that is not valid YAML or does not match its schema appears in `issues` only. */
export interface ParseResult {
  sourceFiles: SourceFile[];
  issues: Issue[];
}

const ROOT_FIELD = '(root)';

function convertSchemaError(file: string, error: z.ZodError): ParseResult {
  const issues = error.issues.map(({ path: fieldPath, message }) => ({
    file,
    field: z.core.toDotPath(fieldPath) || ROOT_FIELD,
    message,
  }));
  return { sourceFiles: [], issues };
}

/** Parses `yaml` as a quest if it has a `scenes` key, and as a lesson otherwise. */
export function parseSourceFile(file: string, yaml: string): ParseResult {
  const document = parseDocument(yaml);
  if (document.errors.length > 0) {
    const issues = document.errors.map(({ message }) => ({ file, field: ROOT_FIELD, message }));
    return { sourceFiles: [], issues };
  }

  let value: unknown;
  try {
    value = document.toJS();
  } catch (error) {
    // An unquoted scalar that starts with `**` parses as an alias, which fails to resolve here.
    const message = `${String(error)}; quote a scalar that starts with "*"`;
    return { sourceFiles: [], issues: [{ file, field: ROOT_FIELD, message }] };
  }

  if (document.has('scenes')) {
    const { data, error } = questSchema.safeParse(value);
    if (error) return convertSchemaError(file, error);
    return { sourceFiles: [{ kind: 'quest', file, source: data }], issues: [] };
  }
  const { data, error } = lessonSchema.safeParse(value);
  if (error) return convertSchemaError(file, error);
  return { sourceFiles: [{ kind: 'lesson', file, source: data }], issues: [] };
}

export function readSourceFiles(files: string[]): ParseResult {
  const results = files.map((file) => parseSourceFile(file, readFileSync(file, 'utf8')));
  return {
    sourceFiles: results.flatMap(({ sourceFiles }) => sourceFiles),
    issues: results.flatMap(({ issues }) => issues),
  };
}

export function listCourseFiles(): string[] {
  return [POINTS_DIRECTORY, QUESTS_DIRECTORY].flatMap((directory) =>
    readdirSync(directory)
      .filter((fileName) => fileName.endsWith('.yaml'))
      .sort()
      .map((fileName) => path.join(directory, fileName)),
  );
}

/** Reads `files`, or the whole course if `files` is empty. Exits if a file cannot be parsed. */
export function readSourceFilesOrExit(files: string[]): SourceFile[] {
  const { sourceFiles, issues } = readSourceFiles(files.length > 0 ? files : listCourseFiles());
  exitOnIssues(issues);
  return sourceFiles;
}

export function filterLessonFiles(sourceFiles: SourceFile[]): LessonFile[] {
  return sourceFiles.filter((sourceFile) => sourceFile.kind === 'lesson');
}

export function filterQuestFiles(sourceFiles: SourceFile[]): QuestFile[] {
  return sourceFiles.filter((sourceFile) => sourceFile.kind === 'quest');
}
