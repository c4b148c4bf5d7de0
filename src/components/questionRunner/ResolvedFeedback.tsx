import type { ReactElement } from 'react';

import { getCurrentQuestion, isLastQuestion } from '@/domain/questionRun';
import { useAttempt } from '@/hooks/useAttempt';
import { t } from '@/i18n';
import { isQuestQuestion } from '@/stores/attemptPlan';

import { Button } from '../Button';
import { Explanation } from './Explanation';
import { FeedbackSheet } from './FeedbackSheet';
import { QuestionAudioButton } from './QuestionAudioButton';

/** Shown once the answer is correct or revealed. */
export function ResolvedFeedback(): ReactElement {
  const run = useAttempt((state) => state.run);
  const continueRun = useAttempt((state) => state.continueRun);
  const question = getCurrentQuestion(run);

  const correctHeader = {
    pose: 'success',
    title: t('feedback.correct'),
    titleColor: 'success',
    message: run.rejectedAnswers.length > 0 ? t('feedback.correctAfterRetry') : undefined,
  } as const;
  const revealedHeader = {
    pose: 'thinking',
    title: t(run.allowsRetry ? 'feedback.revealed' : 'feedback.wrong'),
    titleColor: run.allowsRetry ? 'text' : 'error',
    message: t('feedback.answerIs', { answer: question.answer }),
  } as const;

  return (
    <FeedbackSheet
      {...(run.phase === 'correct' ? correctHeader : revealedHeader)}
      accessory={!isQuestQuestion(question) && <QuestionAudioButton clipId={question.audioFile} />}
      actions={
        <Button
          label={t(isLastQuestion(run) ? 'feedback.finish' : 'feedback.next')}
          onPress={continueRun}
        />
      }
    >
      <Explanation question={question} />
    </FeedbackSheet>
  );
}
