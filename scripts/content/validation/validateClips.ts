import { getClipPath, listClips } from '../../audio/clipStore';
import type { Issue } from '../issues';
import type { LessonFile } from '../sources/sourceFiles';

export function validateClips({ file, source }: LessonFile): Issue[] {
  return listClips(source)
    .filter(({ status }) => status !== 'current')
    .map(({ id, itemField, status }) => ({
      file,
      field: `${itemField}.pronunciation`,
      message: `clip ${getClipPath(id)} is ${status}; run "npm run audio:generate -- ${file}"`,
    }));
}
