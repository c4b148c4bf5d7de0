import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE } from '@/constants/spacing';
import { getCurrentQuestion } from '@/domain/questionRun';
import { PRACTICE_MODES } from '@/domain/settings';
import { useAttempt } from '@/hooks/useAttempt';
import { t } from '@/i18n';
import { isQuestQuestion } from '@/stores/attemptPlan';

import { Chip } from '../Chip';
import { SegmentedControl } from '../SegmentedControl';
import { Text } from '../Text';

/** The question's position, with the mode switch or, in a quest, the scene. */
export const RunnerToolbar = memo(function RunnerToolbar(): ReactElement {
  const question = useAttempt((state) => getCurrentQuestion(state.run));
  const index = useAttempt((state) => state.run.index);
  const total = useAttempt((state) => state.run.questions.length);
  const mode = useAttempt((state) => state.mode);
  const setMode = useAttempt((state) => state.setMode);
  return (
    <View style={styles.toolbar}>
      <Text preset="secondaryBold" color="textSecondary">
        {t('solve.position', { n: index + 1, total })}
      </Text>
      {isQuestQuestion(question) ? (
        <Chip tone="surface" icon="location" label={question.scene} />
      ) : (
        <SegmentedControl
          label={t('solve.mode')}
          values={PRACTICE_MODES}
          selectedValue={mode}
          getValueLabel={(value) => t(`solve.${value}`)}
          onChange={setMode}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  toolbar: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    gap: 4,
  },
});
