import type { ReactElement } from 'react';

import { Chip } from '@/components/Chip';
import { MascotMessage } from '@/components/MascotMessage';
import { TabPage } from '@/components/TabPage';
import { POINTS } from '@/content/course';
import { listScheduledReviews } from '@/domain/reviewSchedule';
import { useNextPoint } from '@/hooks/useCourseProgress';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useProgress } from '@/hooks/useStores';
import { t } from '@/i18n';
import { formatDate } from '@/i18n/format';

export function EmptyReview(): ReactElement {
  const navigation = useRootNavigation();
  const nextPoint = useNextPoint();
  const nextDueDate = useProgress(
    (state) => listScheduledReviews(POINTS, state.progressByPointId)[0]?.dueDate,
  );
  return (
    <TabPage title={t('tab.Review')}>
      <MascotMessage
        pose="sleeping"
        title={t('review.emptyTitle')}
        message={nextDueDate ? undefined : t('review.emptyMessage')}
        action={
          nextPoint && {
            label: t('review.studyNext'),
            onPress: () => navigation.navigate('Lesson', { pointId: nextPoint.id }),
          }
        }
      >
        {nextDueDate && (
          <Chip
            isLarge
            tone="surface"
            icon="calendar-outline"
            label={t('review.nextDate', { date: formatDate(nextDueDate) })}
          />
        )}
      </MascotMessage>
    </TabPage>
  );
}
