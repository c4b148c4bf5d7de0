import type { ReactElement } from 'react';

import { LessonArticle } from '@/components/lessonText/LessonArticle';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { getPoint, loadLesson } from '@/content/course';
import type { RootScreenProps } from '@/navigation/types';

/** A point's Read text, opened over a lesson or question that keeps its state underneath. */
export function PointReferenceScreen({ route }: RootScreenProps<'PointReference'>): ReactElement {
  const { pointId } = route.params;
  return (
    <Screen>
      <ScreenHeader title={getPoint(pointId).title} exitStyle="back" />
      <LessonArticle lesson={loadLesson(pointId)} highlighterMode="readOnly" />
    </Screen>
  );
}
