import type { ReactElement } from 'react';

import { AttemptFrame } from '@/components/attempt/AttemptFrame';
import { AttemptProvider } from '@/components/attempt/AttemptProvider';
import { QuestionRunner } from '@/components/questionRunner/QuestionRunner';
import { t } from '@/i18n';
import type { RootScreenProps } from '@/navigation/types';

import { QuestResult } from './QuestResult';

export function QuestSessionScreen({ route }: RootScreenProps<'QuestSession'>): ReactElement {
  const { questId } = route.params;
  return (
    <AttemptProvider plan={{ type: 'quest', questId }} result={<QuestResult questId={questId} />}>
      <AttemptFrame title={t('quest.title', { id: questId })}>
        <QuestionRunner />
      </AttemptFrame>
    </AttemptProvider>
  );
}
