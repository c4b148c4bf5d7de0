import { attachFile, nestIssues, type FieldIssue, type Issue } from '../issues';
import { SYLLABUS_PATH } from '../paths';
import type { ValidationContext } from './context';
import { validateCharacters } from './validateCharacters';

export function validateSyllabus({ syllabus, fontCodePoints }: ValidationContext): Issue[] {
  const ids = syllabus.map(({ id }) => id);

  return syllabus.flatMap((point, index) => {
    const issues: FieldIssue[] = validateCharacters(point, fontCodePoints);
    if (point.order !== index + 1) {
      issues.push({ field: 'order', message: `expected ${index + 1}, found ${point.order}` });
    }
    if (ids.indexOf(point.id) !== index) {
      issues.push({ field: 'id', message: `duplicate id "${point.id}"` });
    }
    for (const id of point.confusableIds) {
      if (id === point.id || !ids.includes(id)) {
        issues.push({ field: 'confusableIds', message: `"${id}" is not the id of another point` });
      }
    }
    return attachFile(SYLLABUS_PATH, nestIssues(`rows[${index}]`, issues));
  });
}
