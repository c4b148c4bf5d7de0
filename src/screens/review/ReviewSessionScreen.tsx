import type { ReactElement } from 'react';

import { AttemptFrame } from '@/components/attempt/AttemptFrame';
import { AttemptProvider } from '@/components/attempt/AttemptProvider';
import { QuestionRunner } from '@/components/questionRunner/QuestionRunner';
import { getPoint } from '@/content/course';
import type { RootScreenProps } from '@/navigation/types';

import { ReviewResult } from './ReviewResult';

export function ReviewSessionScreen({ route }: RootScreenProps<'ReviewSession'>): ReactElement {
  const { pointId } = route.params;
  const point = getPoint(pointId);
  return (
    <AttemptProvider
      key={pointId}
      plan={{ type: 'review', pointId }}
      result={<ReviewResult point={point} />}
    >
      <AttemptFrame title={point.title} starredPoint={point}>
        <QuestionRunner />
      </AttemptFrame>
    </AttemptProvider>
  );
}
