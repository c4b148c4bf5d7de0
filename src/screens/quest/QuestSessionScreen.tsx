import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AttemptFrame } from '@/components/attempt/AttemptFrame';
import { AttemptProvider } from '@/components/attempt/AttemptProvider';
import { QuestionRunner } from '@/components/questionRunner/QuestionRunner';
import type { RootScreenProps } from '@/navigation/types';

import { QuestResult } from './QuestResult';

export function QuestSessionScreen({ route }: RootScreenProps<'QuestSession'>): ReactElement {
  const { t } = useTranslation();
  const { questId } = route.params;
  return (
    <AttemptProvider plan={{ type: 'quest', questId }} result={<QuestResult questId={questId} />}>
      <AttemptFrame title={t('quest.title', { id: questId })}>
        <QuestionRunner />
      </AttemptFrame>
    </AttemptProvider>
  );
}
