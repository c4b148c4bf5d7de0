import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RunProgressBar } from '@/components/attempt/RunProgressBar';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { TAB_ROLE, Touchable } from '@/components/Touchable';
import { PAGE_MARGIN } from '@/constants/spacing';
import { t } from '@/i18n';

export const LESSON_STEPS = ['read', 'listen', 'solve'] as const;
export type LessonStep = (typeof LESSON_STEPS)[number];

interface StepBarProps {
  currentStep: LessonStep;
  /** Steps up to this index can be opened by tapping. */
  furthestIndex: number;
  onSelect: (step: LessonStep) => void;
}

export function StepBar({ currentStep, furthestIndex, onSelect }: StepBarProps): ReactElement {
  return (
    <View role="tablist" style={styles.bar}>
      {LESSON_STEPS.map((step, index) => (
        <Touchable
          key={step}
          role={TAB_ROLE}
          label={t(`lesson.step.${step}`)}
          aria-selected={step === currentStep}
          disabled={index > furthestIndex}
          onPress={() => onSelect(step)}
          style={styles.step}
        >
          {step === 'solve' ? (
            <RunProgressBar />
          ) : (
            <ProgressBar ratio={index <= furthestIndex ? 1 : 0} />
          )}
          <Text
            preset="stepLabel"
            color={step === currentStep ? 'primaryText' : 'textSecondary'}
            isCentered
          >
            {t(`lesson.step.${step}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 6, paddingHorizontal: PAGE_MARGIN },
  step: { flex: 1, gap: 6 },
});
