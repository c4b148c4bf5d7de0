import type { ReactElement } from 'react';

import { AttemptFrame } from '@/components/attempt/AttemptFrame';
import { AttemptProvider } from '@/components/attempt/AttemptProvider';
import { QuestionRunner } from '@/components/questionRunner/QuestionRunner';
import { ResultPage } from '@/components/result/ResultPage';
import { useAttempt } from '@/hooks/useAttempt';
import { useTabAction } from '@/hooks/useTabAction';
import { t } from '@/i18n';
import type { RootScreenProps } from '@/navigation/types';

function DrillResult(): ReactElement {
  const weakListAction = useTabAction('Weak');
  const { questions, answers } = useAttempt((state) => state.run);
  return (
    <ResultPage
      title={t('result.title.drill')}
      caption={t('result.drillCaption', { n: answers.length, total: questions.length })}
      actions={[weakListAction]}
    />
  );
}

function DrillQuestions(): ReactElement {
  const hasAnswers = useAttempt((state) => state.run.answers.length > 0);
  const finishAttempt = useAttempt((state) => state.finishAttempt);
  return (
    <AttemptFrame
      title={t('weak.drillTitle')}
      leaveGuard={{ isEnabled: hasAnswers, onFinishEarly: finishAttempt }}
    >
      <QuestionRunner />
    </AttemptFrame>
  );
}

export function DrillScreen({ route }: RootScreenProps<'Drill'>): ReactElement {
  return (
    <AttemptProvider
      plan={{ type: 'drill', pointIds: route.params.pointIds }}
      result={<DrillResult />}
    >
      <DrillQuestions />
    </AttemptProvider>
  );
}
