import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Trophy } from '@/components/art/Art';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { QUESTS } from '@/content/course';
import { countTrophies } from '@/domain/quest';
import { useProgress } from '@/hooks/useStores';
import { t } from '@/i18n';

export const TrophyShelf = memo(function TrophyShelf(): ReactElement {
  const resultByQuestId = useProgress((state) => state.resultByQuestId);
  const trophyCount = countTrophies(resultByQuestId);
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text role="heading" preset="title">
          {t('records.trophies')}
        </Text>
        <Text preset="secondaryBold" color="textSecondary">
          {trophyCount} / {QUESTS.length}
        </Text>
      </View>
      <View style={styles.shelf}>
        {QUESTS.map(({ id }) => {
          const isWon = resultByQuestId[id]?.cleared ?? false;
          const label = t(isWon ? 'records.trophyWon' : 'records.trophyMissing', { id });
          return (
            <View key={id} accessible role="img" aria-label={label} style={styles.slot}>
              <Trophy isColored={isWon} size={48} />
            </View>
          );
        })}
      </View>
      {trophyCount === 0 && (
        <Text preset="secondary" color="textSecondary">
          {t('records.trophyHint')}
        </Text>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 8 },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  shelf: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 4 },
  slot: { width: '20%', alignItems: 'center' },
});
