import { memo, type ReactElement } from 'react';

import { Trophy } from '@/components/art/Art';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { getQuestOrderRange, QUEST_BLOCK_SIZE } from '@/domain/quest';
import { useMissingPoints } from '@/hooks/useCourseProgress';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useProgress } from '@/hooks/useStores';
import { createStylesHook, useTheme } from '@/hooks/useTheme';
import { t } from '@/i18n';

export const QuestRow = memo(function QuestRow({ questId }: { questId: number }): ReactElement {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const navigation = useRootNavigation();
  const missingCount = useMissingPoints(questId).length;
  const result = useProgress((state) => state.resultByQuestId[questId]);
  const title = t('quest.title', { id: questId });
  const openQuest = (): void => navigation.navigate('QuestIntro', { questId });

  if (missingCount > 0) {
    const subtitle = t('quest.missing', { n: missingCount });
    return (
      <ListRow
        label={`${title}、${subtitle}`}
        title={title}
        subtitle={subtitle}
        leading={<Trophy isColored={false} size={40} />}
        trailing={<Icon name="lock-closed" color="textSecondary" />}
        onPress={openQuest}
      />
    );
  }

  const color = result?.cleared ? 'success' : 'accent';
  const status = t(result?.cleared ? 'quest.cleared' : 'quest.challenge');
  const subtitle = result
    ? t('quest.best', { n: result.bestScore, total: QUEST_BLOCK_SIZE })
    : t('quest.range', { ...getQuestOrderRange(questId), n: QUEST_BLOCK_SIZE });
  return (
    <ListRow
      label={`${title}、${subtitle}、${status}`}
      title={title}
      subtitle={subtitle}
      leading={<Trophy isColored size={40} />}
      trailing={
        <>
          {!isLargeText && (
            <Text preset="secondaryBold" color={color}>
              {status}
            </Text>
          )}
          <Icon name={result?.cleared ? 'ribbon' : 'chevron-forward'} color={color} />
        </>
      }
      onPress={openQuest}
      style={styles[color]}
    />
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  accent: { backgroundColor: colors.accentSurface },
  success: { backgroundColor: colors.successSurface },
}));
