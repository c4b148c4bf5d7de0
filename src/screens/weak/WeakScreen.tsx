import type { ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { Chip } from '@/components/Chip';
import { MascotCard } from '@/components/MascotCard';
import { MascotMessage } from '@/components/MascotMessage';
import { PointRow } from '@/components/PointRow';
import { TabListPage } from '@/components/TabListPage';
import { TabPage, TabTitle } from '@/components/TabPage';
import { Text } from '@/components/Text';
import { WeakStarButton } from '@/components/WeakStarButton';
import { POINTS } from '@/content/course';
import { QUESTIONS_PER_LESSON, type PointSummary } from '@/content/types';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useProgress } from '@/hooks/useStores';
import { t } from '@/i18n';

function WeakRow({ point }: { point: PointSummary }): ReactElement {
  const navigation = useRootNavigation();
  const lastScore = useProgress((state) => state.progressByPointId[point.id]?.lastScore ?? null);
  const scoreLabel =
    lastScore === null
      ? undefined
      : t('weak.lastScore', { n: lastScore, total: QUESTIONS_PER_LESSON });
  return (
    <PointRow
      point={point}
      detail={
        scoreLabel && (
          <Text preset="secondaryBold" color="textSecondary">
            {scoreLabel}
          </Text>
        )
      }
      statusLabel={scoreLabel}
      action={<WeakStarButton point={point} />}
      onPress={() => navigation.navigate('Lesson', { pointId: point.id, type: 'weak' })}
    />
  );
}

function EmptyWeak(): ReactElement {
  const navigation = useRootNavigation();
  return (
    <TabPage title={t('tab.Weak')}>
      <MascotMessage
        pose="thinking"
        title={t('weak.emptyTitle')}
        message={t('weak.emptyMessage')}
        action={{
          label: t('weak.browse'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Home' }),
        }}
      >
        <Chip isLarge tone="accent" icon="star" label={t('weak.starHint')} />
      </MascotMessage>
    </TabPage>
  );
}

export function WeakScreen(): ReactElement {
  const navigation = useRootNavigation();
  const weakPoints = useProgress(
    useShallow((state) => POINTS.filter((point) => state.progressByPointId[point.id]?.weak)),
  );
  if (weakPoints.length === 0) return <EmptyWeak />;

  return (
    <TabListPage
      items={weakPoints}
      renderRow={(point) => <WeakRow point={point} />}
      header={
        <>
          <TabTitle>{t('tab.Weak')}</TabTitle>
          <MascotCard
            pose="thinking"
            title={t('weak.count', { n: weakPoints.length })}
            message={t('weak.drillDescription', { n: weakPoints.length * QUESTIONS_PER_LESSON })}
            action={{
              label: t('weak.drill'),
              leadingIcon: 'shuffle',
              onPress: () =>
                navigation.navigate('Drill', { pointIds: weakPoints.map(({ id }) => id) }),
            }}
          />
        </>
      }
    />
  );
}
