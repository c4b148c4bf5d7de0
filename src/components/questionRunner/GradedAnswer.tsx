import type { ReactElement, Ref } from 'react';
import { View } from 'react-native';

import { normalizeAnswer } from '@/domain/grading';
import type { AnswerRecord } from '@/domain/types';
import { createStylesHook } from '@/hooks/useTheme';
import { t } from '@/i18n';

import { Emphasis, Text } from '../Text';
import { useAnswerStyles } from './answerStyles';
import { GradeIcon } from './GradeIcon';
import { useAnswerHint } from './useAnswerHint';

interface GradedAnswerProps {
  record: AnswerRecord;
  anchorRef: Ref<View>;
}

/** The typed answer as read-only text, with the syllable that the hint names marked. */
export function GradedAnswer({ record, anchorRef }: GradedAnswerProps): ReactElement {
  const styles = useStyles();
  const answerStyles = useAnswerStyles();
  const hint = useAnswerHint();
  const answer = normalizeAnswer(record.finalAnswer);
  const grade = record.correctFinal ? 'correct' : 'wrong';
  return (
    <View
      ref={anchorRef}
      accessible
      aria-label={t(`solve.${grade}Answer`, { answer })}
      style={[answerStyles.frame, answerStyles.row, answerStyles[grade]]}
    >
      <Text
        preset="example"
        color={record.correctFinal ? 'success' : 'text'}
        style={answerStyles.text}
      >
        {hint?.kind === 'syllable' ? (
          <>
            {answer.slice(0, hint.offset)}
            <Emphasis color="error" style={styles.mark}>
              {answer.charAt(hint.offset)}
            </Emphasis>
            {answer.slice(hint.offset + 1)}
          </>
        ) : (
          answer
        )}
      </Text>
      <GradeIcon grade={grade} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  mark: { backgroundColor: colors.errorSurface, textDecorationLine: 'underline' },
}));
