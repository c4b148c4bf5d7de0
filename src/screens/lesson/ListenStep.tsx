import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { Mascot } from '@/components/art/Art';
import { Button } from '@/components/Button';
import { DoubleTapGuard } from '@/components/DoubleTapGuard';
import { ScreenBody, ScreenFooter } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import { CARD_GAP } from '@/constants/spacing';
import type { Lesson } from '@/content/types';
import { useTheme } from '@/hooks/useTheme';
import { t } from '@/i18n';

import { ExampleCard } from './ExampleCard';

const SPEEDS = ['normal', 'slow'] as const;
const PLAYBACK_RATES = { normal: 1, slow: 0.75 };

export function ListenStep({
  lesson,
  onNext,
}: {
  lesson: Lesson;
  onNext: () => void;
}): ReactElement {
  const { isLargeText } = useTheme();
  const [speed, setSpeed] = useState<(typeof SPEEDS)[number]>('normal');
  return (
    <>
      <ScreenBody>
        <View style={styles.intro}>
          {!isLargeText && <Mascot pose="listening" size={88} />}
          <View style={styles.introTexts}>
            <Text role="heading" preset="title">
              {t('listen.title')}
            </Text>
            <SegmentedControl
              label={t('listen.speed')}
              values={SPEEDS}
              selectedValue={speed}
              getValueLabel={(value) => t(`listen.${value}`)}
              onChange={setSpeed}
            />
          </View>
        </View>
        {lesson.examples.map((example, index) => (
          <ExampleCard
            key={example.id}
            example={example}
            number={index + 1}
            rate={PLAYBACK_RATES[speed]}
          />
        ))}
        <Text preset="secondary" color="textSecondary" isCentered>
          {t('listen.synthesized')}
          {Platform.OS === 'ios' && `\n${t('listen.silentSwitch')}`}
        </Text>
      </ScreenBody>
      <ScreenFooter>
        <Button label={t('lesson.toSolve')} trailingIcon="arrow-forward" onPress={onNext} />
      </ScreenFooter>
      <DoubleTapGuard />
    </>
  );
}

const styles = StyleSheet.create({
  intro: { flexDirection: 'row', alignItems: 'center', gap: CARD_GAP },
  introTexts: { flex: 1, alignItems: 'flex-start', gap: 8 },
});
