import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { addLocalDays, countDaysBetween } from '@/domain/localDate';
import type { LocalDate } from '@/domain/types';
import { useProgress, useSetting } from '@/hooks/useStores';
import { t } from '@/i18n';
import { formatDate } from '@/i18n/format';

import { Card } from '../Card';
import { GoldStar } from '../GoldStar';
import { Icon } from '../Icon';
import { ProgressBar } from '../ProgressBar';
import { Text } from '../Text';

function describeNextReview(dueDate: LocalDate | null, today: LocalDate): string {
  if (dueDate === null) return t('result.mastered');
  const dayCount = countDaysBetween(today, dueDate);
  if (dayCount <= 0) return t('result.reviewDue');
  return t(dayCount === 1 ? 'result.nextReviewTomorrow' : 'result.nextReview', {
    date: formatDate(dueDate),
  });
}

/** The next review date, above the three reviews that lead to the gold star. */
export function ScheduleCard({ pointId }: { pointId: string }): ReactElement | null {
  const intervals = useSetting('intervals');
  const today = useProgress((state) => state.today);
  const progress = useProgress((state) => state.progressByPointId[pointId]);
  if (!progress?.studiedAt) return null;
  const { reviewStage, nextReviewAt, mastered } = progress;

  function getStageLabel(interval: number, stage: number): string {
    if (stage < reviewStage) return t('result.reviewDone', { n: stage + 1 });
    // The pending review may have been scheduled on an earlier day, or with other intervals.
    if (stage === reviewStage && nextReviewAt !== addLocalDays(today, interval)) {
      return t('result.reviewPending', { n: stage + 1 });
    }
    return t(stage === 0 ? 'result.firstInterval' : 'result.laterInterval', { n: interval });
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Icon name={mastered ? 'ribbon' : 'repeat'} />
        <Text preset="defaultBold" style={styles.title}>
          {describeNextReview(nextReviewAt, today)}
        </Text>
      </View>
      <View style={styles.stages}>
        {intervals.map((interval, stage) => (
          <View key={stage} style={styles.stage}>
            <ProgressBar ratio={stage < reviewStage ? 1 : 0} />
            <Text preset="secondary" color="textSecondary" isCentered>
              {getStageLabel(interval, stage)}
            </Text>
          </View>
        ))}
        <GoldStar />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  title: { flex: 1 },
  stages: { flexDirection: 'row', gap: 6 },
  stage: { flex: 1, gap: 6, paddingTop: 8 },
});
