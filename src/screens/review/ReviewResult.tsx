import type { ReactElement } from 'react';

import { Celebration } from '@/components/art/Celebration';
import { GoldStar } from '@/components/GoldStar';
import { PointResult } from '@/components/result/PointResult';
import type { PointSummary } from '@/content/types';
import { useDueReviews } from '@/hooks/useCourseProgress';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useProgress } from '@/hooks/useStores';
import { useTabAction } from '@/hooks/useTabAction';
import { t } from '@/i18n';

export function ReviewResult({ point }: { point: PointSummary }): ReactElement {
  const navigation = useRootNavigation();
  const homeAction = useTabAction('Home');
  const reviewListAction = useTabAction('Review');
  const isMastered = useProgress((state) => state.progressByPointId[point.id]?.mastered ?? false);
  const dueReviews = useDueReviews();
  const [nextReview] = dueReviews;
  const nextReviewAction = nextReview && {
    label: t('result.nextReviewPoint', { n: dueReviews.length }),
    onPress: () => navigation.replace('ReviewSession', { pointId: nextReview.id }),
  };
  return (
    <PointResult
      point={point}
      art={
        isMastered ? (
          <Celebration>
            <GoldStar size={120} />
          </Celebration>
        ) : undefined
      }
      title={t(isMastered ? 'result.title.mastered' : 'result.title.review')}
      actions={nextReviewAction ? [nextReviewAction, reviewListAction] : [homeAction]}
    />
  );
}
