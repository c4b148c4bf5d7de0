import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PointSummary } from '@/content/types';
import { useIsWeak } from '@/hooks/useCourseProgress';
import { t } from '@/i18n';

import { Card } from '../Card';
import { Text } from '../Text';
import { WeakStarButton } from '../WeakStarButton';

export function WeakOfferCard({ point }: { point: PointSummary }): ReactElement {
  const isWeak = useIsWeak(point.id);
  return (
    <Card style={styles.card}>
      <View style={styles.texts}>
        <Text preset="defaultBold">{t(isWeak ? 'result.weakAdded' : 'result.weakOffer')}</Text>
        <Text preset="secondary" color="textSecondary">
          {t('result.weakDescription')}
        </Text>
      </View>
      <WeakStarButton point={point} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: 12, paddingRight: 6 },
  texts: { flex: 1 },
});
