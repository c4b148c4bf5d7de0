import type { ReactElement } from 'react';

import type { PointSummary } from '@/content/types';
import { useIsWeak } from '@/hooks/useCourseProgress';
import { useStores } from '@/hooks/useStores';
import { t } from '@/i18n';

import { IconButton } from './IconButton';

export function WeakStarButton({ point }: { point: PointSummary }): ReactElement {
  const { progressStore } = useStores();
  const isWeak = useIsWeak(point.id);
  return (
    <IconButton
      role="checkbox"
      aria-checked={isWeak}
      label={t('common.weakStar', { title: point.title })}
      icon={isWeak ? 'star' : 'star-outline'}
      color={isWeak ? 'accent' : 'textSecondary'}
      onPress={() => progressStore.getState().toggleWeak(point.id)}
    />
  );
}
