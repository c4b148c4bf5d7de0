import type { ReactElement } from 'react';

import { Icon } from '../Icon';

export type Grade = 'correct' | 'wrong';

/** Shows a grade by shape, so that it never depends on color alone. */
export function GradeIcon({ grade }: { grade: Grade }): ReactElement {
  return grade === 'correct' ? (
    <Icon name="checkmark-circle" size={24} color="success" />
  ) : (
    <Icon name="close-circle" size={24} color="error" />
  );
}
