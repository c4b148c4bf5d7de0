import type { ReactElement } from 'react';

import { AttemptProvider } from '@/components/attempt/AttemptProvider';
import { PointResult } from '@/components/result/PointResult';
import { getPoint } from '@/content/course';
import type { PointSummary } from '@/content/types';
import { useTabAction } from '@/hooks/useTabAction';
import { t } from '@/i18n';
import type { RootScreenProps } from '@/navigation/types';

import { LessonResult } from './LessonResult';
import { LessonSteps } from './LessonSteps';

function WeakPracticeResult({ point }: { point: PointSummary }): ReactElement {
  const weakListAction = useTabAction('Weak');
  return <PointResult point={point} title={t('result.title.weak')} actions={[weakListAction]} />;
}

export function LessonScreen({ route }: RootScreenProps<'Lesson'>): ReactElement {
  const { pointId, type = 'lesson' } = route.params;
  const point = getPoint(pointId);
  return (
    <AttemptProvider
      key={pointId}
      plan={{ type, pointId }}
      result={
        type === 'weak' ? <WeakPracticeResult point={point} /> : <LessonResult point={point} />
      }
    >
      <LessonSteps point={point} initialStep={type === 'weak' ? 'solve' : 'read'} />
    </AttemptProvider>
  );
}
