import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { countCorrect } from '@/domain/questionRun';
import { useAttempt } from '@/hooks/useAttempt';
import { useStreak } from '@/hooks/useStudyDays';
import { t } from '@/i18n';
import { formatDuration } from '@/i18n/format';

import { Mascot } from '../art/Art';
import { PopIn } from '../art/PopIn';
import { Button, type ButtonProps } from '../Button';
import { DoubleTapGuard } from '../DoubleTapGuard';
import { Headline } from '../Headline';
import { Screen, ScreenFooter } from '../Screen';
import { StatsCard, type Stat } from '../StatsCard';
import { MissedQuestionList } from './MissedQuestionList';

interface ResultPageProps {
  art?: ReactNode;
  title: string;
  caption: string;
  /** Replaces the streak. */
  lastStat?: Stat;
  /** The first is the primary button. */
  actions: ButtonProps[];
  children?: ReactNode;
}

/** The finished attempt's score and time, then `children`, then its missed questions. */
export function ResultPage(props: ResultPageProps): ReactElement {
  const { art, title, caption, lastStat, actions, children } = props;
  const answers = useAttempt((state) => state.run.answers);
  const seconds = useAttempt((state) => state.seconds);
  const streak = useStreak();

  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  return (
    <Screen>
      <MissedQuestionList
        header={
          <>
            <Headline
              art={
                art ?? (
                  <PopIn>
                    <Mascot pose="success" size={168} />
                  </PopIn>
                )
              }
              title={title}
              caption={caption}
            />
            <StatsCard
              stats={[
                {
                  label: t('result.score'),
                  value: countCorrect(answers),
                  unit: ` / ${answers.length}`,
                },
                { label: t('result.time'), value: formatDuration(seconds) },
                lastStat ?? { label: t('result.streak'), value: streak, unit: t('unit.day') },
              ]}
            />
            {children}
          </>
        }
      />
      <ScreenFooter>
        {actions.map((action, index) => (
          <Button key={action.label} variant={index === 0 ? 'primary' : 'secondary'} {...action} />
        ))}
      </ScreenFooter>
      <DoubleTapGuard />
    </Screen>
  );
}
