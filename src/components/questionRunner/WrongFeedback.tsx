import type { ReactElement } from 'react';

import type { AnswerHint } from '@/domain/answerHint';
import { useAttemptStore } from '@/hooks/useAttempt';
import { t } from '@/i18n';

import { Button } from '../Button';
import { FeedbackSheet } from './FeedbackSheet';
import { KeyboardHelpLink } from './KeyboardHelpLink';
import { useAnswerHint } from './useAnswerHint';

function describeHint(hint: AnswerHint | null): string {
  if (hint === null) return t('feedback.genericHint');
  if (hint.kind !== 'syllable') return t(`feedback.${hint.kind}Hint`);
  const { position, part } = hint;
  return part === null
    ? t('feedback.syllableHint', { position })
    : t('feedback.syllablePartHint', { position, part: t(`feedback.part.${part}`) });
}

/** Offers another try. Nothing here discloses the answer. */
export function WrongFeedback(): ReactElement {
  const { retryQuestion, revealAnswer } = useAttemptStore().getState();
  const hint = useAnswerHint();
  const isNearMiss = hint !== null && hint.kind !== 'noHangul';
  return (
    <FeedbackSheet
      pose="thinking"
      title={t(isNearMiss ? 'feedback.nearMiss' : 'feedback.wrong')}
      titleColor="error"
      message={describeHint(hint)}
      actions={
        <>
          <Button label={t('feedback.retry')} leadingIcon="pencil" onPress={retryQuestion} />
          <Button label={t('feedback.reveal')} variant="secondary" onPress={revealAnswer} />
        </>
      }
    >
      {hint?.kind === 'noHangul' && <KeyboardHelpLink />}
    </FeedbackSheet>
  );
}
