import { attachFile, type Issue } from '../issues';
import type { ValidationContext } from './context';
import { validateCharacters } from './validateCharacters';
import { validateLesson } from './validateLesson';
import { validateQuest } from './validateQuest';
import { validateUniqueness } from './validateUniqueness';
import type { SourceFile } from '../sources/sourceFiles';

/**
 * Applies every rule except the clip check and the course totals to `sourceFiles`.
 * `courseFiles` are only searched for duplicates.
 */
export function validateSourceFiles(
  sourceFiles: SourceFile[],
  context: ValidationContext,
  courseFiles: SourceFile[] = [],
): Issue[] {
  const fileIssues = sourceFiles.flatMap((sourceFile) =>
    attachFile(sourceFile.file, [
      ...(sourceFile.kind === 'lesson'
        ? validateLesson(sourceFile, context)
        : validateQuest(sourceFile, context)),
      ...validateCharacters(sourceFile.source, context.fontCodePoints),
    ]),
  );
  return [...fileIssues, ...validateUniqueness(sourceFiles, courseFiles)];
}
