import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CARD_GAP, PAGE_MARGIN } from '@/constants/spacing';
import { getCurrentQuestion, isResolved } from '@/domain/questionRun';
import { useAttempt } from '@/hooks/useAttempt';
import { isQuestQuestion } from '@/stores/attemptPlan';

import { Card } from '../Card';
import { Chip } from '../Chip';
import { AnswerField } from './AnswerField';
import { ChoiceList } from './ChoiceList';
import { GradedAnswer } from './GradedAnswer';
import { QuestionPrompt } from './QuestionPrompt';
import { RunnerToolbar } from './RunnerToolbar';
import { Shake } from './Shake';

/** The current question and its answer area. */
export function QuestionPage(): ReactElement {
  const run = useAttempt((state) => state.run);
  const mode = useAttempt((state) =>
    state.run.phase === 'answering' ? state.mode : state.gradedMode,
  );
  const paddingBottom = useSafeAreaInsets().bottom + PAGE_MARGIN;
  const isReducedMotion = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const anchorRef = useRef<View>(null);
  const question = getCurrentQuestion(run);
  const record = run.answers[run.index];

  /** The keyboard and the feedback sheet both shrink the viewport; the answer must stay in it. */
  function scrollAnchorIntoView({ nativeEvent }: LayoutChangeEvent): void {
    if (!anchorRef.current || !contentRef.current) return;
    const anchorBottom = anchorRef.current.getBoundingClientRect().bottom;
    const contentTop = contentRef.current.getBoundingClientRect().top;
    const y = anchorBottom - contentTop + CARD_GAP - nativeEvent.layout.height;
    scrollRef.current?.scrollTo({ y: Math.max(y, 0), animated: !isReducedMotion });
  }

  function renderAnswerArea(): ReactElement {
    if (mode === 'choice') return <ChoiceList anchorRef={anchorRef} />;
    if (run.phase !== 'answering' && record) {
      return <GradedAnswer record={record} anchorRef={anchorRef} />;
    }
    return <AnswerField questionId={question.id} anchorRef={anchorRef} />;
  }

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      // iOS would clamp the scroll to the bounds from before the keyboard animation.
      scrollToOverflowEnabled
      onLayout={scrollAnchorIntoView}
    >
      <View ref={contentRef} style={[styles.content, { paddingBottom }]}>
        <RunnerToolbar />
        <Card testID={`question-${question.id}`} style={styles.card}>
          <QuestionPrompt question={question} isAnswerShown={isResolved(run.phase)} />
          {mode === 'input' && !isQuestQuestion(question) && (
            <View style={styles.inputHint}>
              <Chip label={question.inputHint} />
            </View>
          )}
        </Card>
        <Shake shakeCount={run.rejectedAnswers.length}>{renderAnswerArea()}</Shake>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: CARD_GAP, paddingHorizontal: PAGE_MARGIN },
  card: { gap: 10, padding: 20 },
  inputHint: { flexDirection: 'row' },
});
