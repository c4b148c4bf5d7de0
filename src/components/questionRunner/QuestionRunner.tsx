import { Fragment, type ReactElement } from 'react';

import { isResolved } from '@/domain/questionRun';
import { useAttempt } from '@/hooks/useAttempt';

import { DoubleTapGuard } from '../DoubleTapGuard';
import { QuestionPage } from './QuestionPage';
import { ResolvedFeedback } from './ResolvedFeedback';
import { WrongFeedback } from './WrongFeedback';

/** Asks the attempt's questions one at a time, for lessons, reviews, drills and quests alike. */
export function QuestionRunner(): ReactElement {
  const index = useAttempt((state) => state.run.index);
  const phase = useAttempt((state) => state.run.phase);
  return (
    <Fragment key={index}>
      <QuestionPage />
      {phase === 'wrong' && <WrongFeedback />}
      {isResolved(phase) && <ResolvedFeedback />}
      <DoubleTapGuard key={phase} />
    </Fragment>
  );
}
