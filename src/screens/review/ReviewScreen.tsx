import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MascotCard } from '@/components/MascotCard';
import { TabListPage, TabTitle } from '@/components/TabPage';
import { useDueReviews } from '@/hooks/useCourseProgress';
import { useRootNavigation } from '@/hooks/useRootNavigation';

import { EmptyReview } from './EmptyReview';
import { ReviewRow } from './ReviewRow';

export function ReviewScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const reviews = useDueReviews();
  const [oldestReview] = reviews;
  if (!oldestReview) return <EmptyReview />;

  return (
    <TabListPage
      items={reviews}
      initialRowCount={9}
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
