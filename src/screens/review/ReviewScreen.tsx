import type { ReactElement } from 'react';

import { MascotCard } from '@/components/MascotCard';
import { TabListPage } from '@/components/TabListPage';
import { TabTitle } from '@/components/TabPage';
import { useDueReviews } from '@/hooks/useCourseProgress';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { t } from '@/i18n';

import { EmptyReview } from './EmptyReview';
import { ReviewRow } from './ReviewRow';

export function ReviewScreen(): ReactElement {
  const navigation = useRootNavigation();
  const reviews = useDueReviews();
  const [oldestReview] = reviews;
  if (!oldestReview) return <EmptyReview />;

  return (
    <TabListPage
      items={reviews}
      renderRow={(review) => <ReviewRow review={review} />}
      header={
        <>
          <TabTitle>{t('tab.Review')}</TabTitle>
          <MascotCard
            pose="greeting"
            title={t('review.dueCount', { n: reviews.length })}
            message={t('review.encouragement')}
            action={{
              label: t('review.start'),
              onPress: () => navigation.navigate('ReviewSession', { pointId: oldestReview.id }),
            }}
          />
        </>
      }
    />
  );
}
