import type { ReactElement } from 'react';

import { Chip } from '@/components/Chip';
import { PointRow } from '@/components/PointRow';
import { Text } from '@/components/Text';
import type { PointSummary } from '@/content/types';
import { countDaysBetween } from '@/domain/localDate';
import { REVIEW_COUNT, type ScheduledReview } from '@/domain/reviewSchedule';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useProgress } from '@/hooks/useStores';
import { t } from '@/i18n';

export function ReviewRow({ review }: { review: ScheduledReview<PointSummary> }): ReactElement {
  const navigation = useRootNavigation();
  const overdueDays = useProgress((state) => countDaysBetween(review.dueDate, state.today));
  const dueLabel = overdueDays > 0 ? t('review.overdue', { n: overdueDays }) : t('review.dueToday');
  const reviewNumber = review.reviewStage + 1;
  return (
    <PointRow
      point={review}
      detail={
        <Text preset="secondaryBold" color={overdueDays > 0 ? 'accent' : 'textSecondary'}>
          {dueLabel}
        </Text>
      }
      statusLabel={`${t('review.stageLabel', { n: reviewNumber })}、${dueLabel}`}
      trailing={
        <Chip
          label={`${reviewNumber}/${REVIEW_COUNT}`}
          tone={reviewNumber === REVIEW_COUNT ? 'success' : 'muted'}
        />
      }
      onPress={() => navigation.navigate('ReviewSession', { pointId: review.id })}
    />
  );
}
