import { parseArgs } from 'node:util';

import { exitOnIssues } from './issues';
import { listCourseFiles, readSourceFiles } from './sources/sourceFiles';
import { loadValidationContext } from './validation/context';
import { validateSourceFiles } from './validation/validateSourceFiles';

const { positionals: files } = parseArgs({ allowPositionals: true });
const course = readSourceFiles(listCourseFiles());
const { sourceFiles, issues } = files.length > 0 ? readSourceFiles(files) : course;

exitOnIssues([
  ...issues,
  ...validateSourceFiles(sourceFiles, loadValidationContext(), course.sourceFiles),
]);
console.log(`${sourceFiles.length} file(s) are valid.`);
