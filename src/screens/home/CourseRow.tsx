import { memo, type ReactElement } from 'react';

import { GoldStar } from '@/components/GoldStar';
import { Icon } from '@/components/Icon';
import { PointRow } from '@/components/PointRow';
import { WeakStarButton } from '@/components/WeakStarButton';
import type { PointSummary } from '@/content/types';
import { isStudied } from '@/domain/reviewSchedule';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useProgress } from '@/hooks/useStores';
import { t } from '@/i18n';

const STATUS_ICONS = {
  unstudied: null,
  studied: <Icon name="checkmark-circle" size={24} color="success" />,
  mastered: <GoldStar />,
};

export const CourseRow = memo(function CourseRow({ point }: { point: PointSummary }): ReactElement {
  const navigation = useRootNavigation();
  const status = useProgress(({ progressByPointId }) => {
    const progress = progressByPointId[point.id];
    if (progress?.mastered) return 'mastered';
    return isStudied(progress) ? 'studied' : 'unstudied';
  });
  return (
    <PointRow
      point={point}
      statusLabel={t(`home.status.${status}`)}
      trailing={STATUS_ICONS[status]}
      action={<WeakStarButton point={point} />}
      onPress={() => navigation.navigate('Lesson', { pointId: point.id })}
    />
  );
});
