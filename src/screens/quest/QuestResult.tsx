import type { ReactElement } from 'react';

import { Mascot, Trophy } from '@/components/art/Art';
import { Celebration } from '@/components/art/Celebration';
import { ResultPage } from '@/components/result/ResultPage';
import {
  countTrophies,
  isClearingScore,
  QUEST_BLOCK_SIZE,
  QUEST_CLEAR_SCORE,
} from '@/domain/quest';
import { countCorrect } from '@/domain/questionRun';
import { useAttempt } from '@/hooks/useAttempt';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useProgress } from '@/hooks/useStores';
import { useTabAction } from '@/hooks/useTabAction';
import { t } from '@/i18n';

export function QuestResult({ questId }: { questId: number }): ReactElement {
  const navigation = useRootNavigation();
  const score = useAttempt((state) => countCorrect(state.run.answers));
  const isFirstClear = useAttempt((state) => state.outcome?.isFirstCompletion ?? false);
  const trophyCount = useProgress((state) => countTrophies(state.resultByQuestId));
  const homeAction = useTabAction('Home');
  const retryAction = {
    label: t('quest.retry'),
    onPress: () => navigation.replace('QuestSession', { questId }),
  };
  const accuracy = {
    label: t('result.accuracy'),
    value: (100 * score) / QUEST_BLOCK_SIZE,
    unit: t('unit.percent'),
  };

  if (!isClearingScore(score)) {
    return (
      <ResultPage
        art={<Mascot pose="thinking" size={168} />}
        title={t('quest.failTitle', { n: QUEST_CLEAR_SCORE - score })}
        caption={t('quest.failMessage')}
        lastStat={accuracy}
        actions={[retryAction, homeAction]}
      />
    );
  }
  const trophy = <Trophy isColored size={176} />;
  return (
    <ResultPage
      art={isFirstClear ? <Celebration>{trophy}</Celebration> : trophy}
      title={t('quest.clearTitle')}
      caption={isFirstClear ? t('quest.trophyWon', { n: trophyCount }) : t('quest.clearedAgain')}
      lastStat={accuracy}
      actions={[homeAction, retryAction]}
    />
  );
}
