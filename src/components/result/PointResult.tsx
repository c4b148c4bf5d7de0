import type { ReactElement, ReactNode } from 'react';

import type { PointSummary } from '@/content/types';
import { countCorrect } from '@/domain/questionRun';
import { useAttempt } from '@/hooks/useAttempt';
import { t } from '@/i18n';

import type { ButtonProps } from '../Button';
import { ResultPage } from './ResultPage';
import { ScheduleCard } from './ScheduleCard';
import { WeakOfferCard } from './WeakOfferCard';

const MAX_WEAK_OFFER_SCORE = 3;

interface PointResultProps {
  point: PointSummary;
  art?: ReactNode;
  title: string;
  actions: ButtonProps[];
  children?: ReactNode;
}

/** The result of one point's five questions. */
export function PointResult({ point, children, ...pageProps }: PointResultProps): ReactElement {
  const score = useAttempt((state) => countCorrect(state.run.answers));
  const caption = t('result.pointCaption', { order: point.order, title: point.title });
  return (
    <ResultPage {...pageProps} caption={caption}>
      {children}
      <ScheduleCard pointId={point.id} />
      {score <= MAX_WEAK_OFFER_SCORE && <WeakOfferCard point={point} />}
    </ResultPage>
  );
}
