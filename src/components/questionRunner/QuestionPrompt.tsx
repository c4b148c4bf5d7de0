import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS } from '@/constants/spacing';
import { BLANK, LEARNER_SPEAKER, type DialogueLine } from '@/content/types';
import { createStylesHook } from '@/hooks/useTheme';
import { isQuestQuestion, type RunnerQuestion } from '@/stores/attemptPlan';

import { CourseText } from '../CourseText';
import { Text } from '../Text';
import { BlankSentence } from './BlankSentence';

function SpeechBubble({
  line,
  answer,
}: {
  line: DialogueLine;
  answer: string | null;
}): ReactElement {
  const styles = useStyles();
  const isLearner = line.speaker === LEARNER_SPEAKER;
  const hasBlank = line.text.includes(BLANK);
  return (
    <View style={isLearner ? styles.learnerLine : styles.partnerLine}>
      <Text preset="chip" color="textSecondary">
        {line.speaker}
      </Text>
      <View
        style={[
          styles.bubble,
          isLearner ? styles.learnerBubble : styles.partnerBubble,
          hasBlank && styles.blankBubble,
        ]}
      >
        {hasBlank ? (
          <BlankSentence sentence={line.text} answer={answer} preset="title" />
        ) : (
          <CourseText text={line.text} preset="title" />
        )}
      </View>
    </View>
  );
}

interface QuestionPromptProps {
  question: RunnerQuestion;
  isAnswerShown: boolean;
}

/** A lesson question's sentence and Japanese hint, or a quest question's situation and dialogue. */
export const QuestionPrompt = memo(function QuestionPrompt(
  props: QuestionPromptProps,
): ReactElement {
  const { question, isAnswerShown } = props;
  const styles = useStyles();
  const answer = isAnswerShown ? question.answer : null;

  if (isQuestQuestion(question)) {
    return (
      <View style={styles.prompt}>
        <CourseText text={question.situation} />
        {question.dialogue.map((line, index) => (
          <SpeechBubble key={index} line={line} answer={answer} />
        ))}
      </View>
    );
  }
  return (
    <View style={styles.prompt}>
      <BlankSentence sentence={question.sentenceKo} answer={answer} preset="question" />
      <CourseText {...question.hintJa} color="textSecondary" />
    </View>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  prompt: { gap: 8 },
  partnerLine: { alignItems: 'flex-start', gap: 2, paddingRight: 16 },
  learnerLine: { alignItems: 'flex-end', gap: 2, paddingLeft: 16 },
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADIUS.button,
  },
  // Yoga can wrap the last word out of a parent that is sized to fit a flex-wrap row exactly.
  blankBubble: { alignSelf: 'stretch' },
  partnerBubble: { borderTopLeftRadius: 4, backgroundColor: colors.accentSurface },
  learnerBubble: { borderTopRightRadius: 4, backgroundColor: colors.surfaceMuted },
}));
