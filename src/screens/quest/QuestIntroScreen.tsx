import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Trophy } from '@/components/art/Art';
import { Button } from '@/components/Button';
import { RowsCard } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { DoubleTapGuard } from '@/components/DoubleTapGuard';
import { Headline } from '@/components/Headline';
import type { IconName } from '@/components/Icon';
import { Screen, ScreenBody, ScreenFooter } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SectionTitle } from '@/components/SectionTitle';
import { StatsCard } from '@/components/StatsCard';
import { TileRow } from '@/components/TileRow';
import { loadQuest } from '@/content/course';
import { getQuestOrderRange, QUEST_BLOCK_SIZE, QUEST_CLEAR_SCORE } from '@/domain/quest';
import { useMissingPoints } from '@/hooks/useCourseProgress';
import { useProgress } from '@/hooks/useStores';
import { t } from '@/i18n';
import type { RootScreenProps } from '@/navigation/types';

const CLEAR_PERCENTAGE = (100 * QUEST_CLEAR_SCORE) / QUEST_BLOCK_SIZE;

export function QuestIntroScreen({
  route,
  navigation,
}: RootScreenProps<'QuestIntro'>): ReactElement {
  const { questId } = route.params;
  const bestScore = useProgress((state) => state.resultByQuestId[questId]?.bestScore);
  const missingPoints = useMissingPoints(questId);
  const [firstMissingPoint] = missingPoints;
  return (
    <Screen>
      <ScreenHeader />
      <ScreenBody>
        <Headline
          art={<Trophy isColored={!firstMissingPoint} size={120} />}
          title={t('quest.title', { id: questId })}
          caption={t('quest.subtitle', getQuestOrderRange(questId))}
        />
        {firstMissingPoint && (
          <View style={styles.lockNote}>
            <Chip
              isLarge
              tone="accent"
              icon="lock-closed"
              label={t('quest.missing', { n: missingPoints.length })}
            />
          </View>
        )}
        <StatsCard
          stats={[
            { label: t('quest.questionCount'), value: QUEST_BLOCK_SIZE, unit: t('unit.question') },
            { label: t('quest.target'), value: CLEAR_PERCENTAGE, unit: t('unit.percent') },
            {
              label: t('quest.bestScore'),
              value: bestScore ?? '–',
              unit: ` / ${QUEST_BLOCK_SIZE}`,
            },
          ]}
        />
        <SectionTitle>{t('quest.scenes')}</SectionTitle>
        <RowsCard>
          {loadQuest(questId).scenes.map(({ title, iconName }) => (
            <TileRow key={title} icon={iconName as IconName} label={title} />
          ))}
        </RowsCard>
      </ScreenBody>
      <ScreenFooter>
        {firstMissingPoint ? (
          <Button
            label={t('common.studyPoint', { order: firstMissingPoint.order })}
            onPress={() => navigation.replace('Lesson', { pointId: firstMissingPoint.id })}
          />
        ) : (
          <Button
            label={t('quest.start')}
            onPress={() => navigation.replace('QuestSession', { questId })}
          />
        )}
      </ScreenFooter>
      <DoubleTapGuard />
    </Screen>
  );
}

const styles = StyleSheet.create({ lockNote: { alignItems: 'center' } });
