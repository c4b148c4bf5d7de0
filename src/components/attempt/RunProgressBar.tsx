import type { ReactElement } from 'react';

import { isResolved } from '@/domain/questionRun';
import { useAttempt } from '@/hooks/useAttempt';

import { ProgressBar } from '../ProgressBar';

/** Fills as questions are resolved. */
export function RunProgressBar(): ReactElement {
  const ratio = useAttempt(
    ({ run }) => (run.index + Number(isResolved(run.phase))) / run.questions.length,
  );
  return <ProgressBar ratio={ratio} />;
}
