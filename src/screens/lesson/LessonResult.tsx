import type { ReactElement } from 'react';

import type { ButtonProps } from '@/components/Button';
import { PointResult } from '@/components/result/PointResult';
import { POINTS } from '@/content/course';
import type { PointSummary } from '@/content/types';
import { getQuestIdForOrder, isBlockComplete } from '@/domain/quest';
import { useAttempt } from '@/hooks/useAttempt';
import { useMissingPoints, useNextPoint } from '@/hooks/useCourseProgress';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useProgress } from '@/hooks/useStores';
import { useTabAction } from '@/hooks/useTabAction';
import { t } from '@/i18n';

import { QuestPrompt } from './QuestPrompt';

export function LessonResult({ point }: { point: PointSummary }): ReactElement {
  const navigation = useRootNavigation();
  const homeAction = useTabAction('Home');
  const nextPoint = useNextPoint();
  const questId = getQuestIdForOrder(point.order);
  const isQuestOpen = useMissingPoints(questId).length === 0;
  const isFirstStudy = useAttempt((state) => state.outcome?.isFirstCompletion ?? false);
  const hasCompletedBlock = useProgress(
    (state) => isFirstStudy && isBlockComplete(POINTS, state.progressByPointId, questId),
  );

  function listActions(): ButtonProps[] {
    if (hasCompletedBlock && isQuestOpen) {
      const onPress = (): void => navigation.replace('QuestIntro', { questId });
      return [{ label: t('quest.promptAction'), onPress }, homeAction];
    }
    if (!nextPoint) return [homeAction];
    const onPress = (): void => navigation.replace('Lesson', { pointId: nextPoint.id });
    return [{ label: t('result.nextPoint'), onPress }, homeAction];
  }

  return (
    <PointResult point={point} title={t('result.title.lesson')} actions={listActions()}>
      {hasCompletedBlock && <QuestPrompt questId={questId} />}
    </PointResult>
  );
}
