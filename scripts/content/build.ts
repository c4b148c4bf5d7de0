import { exitOnIssues } from './issues';
import { compileCourse } from './output/compileCourse';
import { renderGeneratedFiles, writeGeneratedFiles } from './output/generatedFiles';
import { GENERATED_DIRECTORY } from './paths';
import { filterLessonFiles, listCourseFiles, readSourceFiles } from './sources/sourceFiles';
import { loadValidationContext } from './validation/context';
import { validateClips } from './validation/validateClips';
import { validateCourseTotals } from './validation/validateCourseTotals';
import { validateSourceFiles } from './validation/validateSourceFiles';
import { validateSyllabus } from './validation/validateSyllabus';

const context = loadValidationContext();
const { sourceFiles, issues } = readSourceFiles(listCourseFiles());

exitOnIssues([
  ...issues,
  ...validateSyllabus(context),
  ...validateSourceFiles(sourceFiles, context),
  ...filterLessonFiles(sourceFiles).flatMap(validateClips),
  ...validateCourseTotals(sourceFiles),
]);

const course = compileCourse(sourceFiles, context.syllabus);
writeGeneratedFiles(renderGeneratedFiles(course), GENERATED_DIRECTORY);
console.log(`Built ${course.lessons.length} lessons and ${course.quests.length} quests.`);
