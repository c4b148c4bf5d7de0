import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Trophy } from '@/components/art/Art';
import { Card } from '@/components/Card';
import { LinkButton } from '@/components/LinkButton';
import { Text } from '@/components/Text';
import { CARD_GAP } from '@/constants/spacing';
import { getQuestOrderRange } from '@/domain/quest';
import { useMissingPoints } from '@/hooks/useCourseProgress';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { createStylesHook } from '@/hooks/useTheme';
import { t } from '@/i18n';

/** Announces a completed block's quest, or the earlier points that still lock it. */
export function QuestPrompt({ questId }: { questId: number }): ReactElement {
  const styles = useStyles();
  const navigation = useRootNavigation();
  const missingPoints = useMissingPoints(questId);
  const [firstMissingPoint] = missingPoints;
  return (
    <Card style={styles.card}>
      <Trophy isColored={!firstMissingPoint} size={52} />
      <View style={styles.texts}>
        <Text preset="secondary" color="textSecondary">
          {t('quest.promptBlock', getQuestOrderRange(questId))}
        </Text>
        <Text preset="defaultBold">
          {firstMissingPoint
            ? t('quest.promptLocked', { n: missingPoints.length })
            : t('quest.promptOpen', { id: questId })}
        </Text>
        {firstMissingPoint && (
          <LinkButton
            icon="arrow-forward"
            label={t('common.studyPoint', { order: firstMissingPoint.order })}
            onPress={() => navigation.replace('Lesson', { pointId: firstMissingPoint.id })}
          />
        )}
      </View>
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: CARD_GAP,
    paddingVertical: 12,
    backgroundColor: colors.accentSurface,
  },
  texts: { flex: 1 },
}));
