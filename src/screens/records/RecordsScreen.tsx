import type { ReactElement } from 'react';

import { MascotCard } from '@/components/MascotCard';
import { StatsCard } from '@/components/StatsCard';
import { TabPage } from '@/components/TabPage';
import { countBestStreak } from '@/domain/streak';
import { sumSeconds, toDisplayMinutes } from '@/domain/studyTime';
import type { StudyDay } from '@/domain/types';
import { useNextPoint } from '@/hooks/useCourseProgress';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useProgress } from '@/hooks/useStores';
import { useStreak, useStudyDays } from '@/hooks/useStudyDays';
import { t } from '@/i18n';

import { StudyCalendar } from './StudyCalendar';
import { TrophyShelf } from './TrophyShelf';

/** From here on the total is shown in whole hours, to fit a third of the card. */
const MAX_FRACTIONAL_HOURS = 100;

function HabitStats({ studyDays }: { studyDays: readonly StudyDay[] }): ReactElement {
  const streak = useStreak();
  const minutes = toDisplayMinutes(sumSeconds(studyDays));
  const totalTime =
    minutes < 60
      ? { value: minutes, unit: t('unit.minute') }
      : {
          value: (minutes / 60).toFixed(minutes / 60 < MAX_FRACTIONAL_HOURS ? 1 : 0),
          unit: t('unit.hour'),
        };
  return (
    <StatsCard
      stats={[
        { label: t('records.currentStreak'), value: streak, unit: t('unit.day') },
        { label: t('records.bestStreak'), value: countBestStreak(studyDays), unit: t('unit.day') },
        { label: t('records.totalTime'), ...totalTime },
      ]}
    />
  );
}

export function RecordsScreen(): ReactElement {
  const navigation = useRootNavigation();
  const studyDays = useStudyDays();
  const today = useProgress((state) => state.today);
  const nextPoint = useNextPoint();
  return (
    <TabPage title={t('tab.Records')}>
      {studyDays.length === 0 && nextPoint && (
        <MascotCard
          pose="greeting"
          title={t('records.dayOneTitle')}
          message={t('records.dayOneMessage')}
          action={{
            label: t('records.dayOneAction'),
            onPress: () => navigation.navigate('Lesson', { pointId: nextPoint.id }),
          }}
        />
      )}
      <HabitStats studyDays={studyDays} />
      <StudyCalendar key={today} studyDays={studyDays} today={today} />
      <TrophyShelf />
    </TabPage>
  );
}
