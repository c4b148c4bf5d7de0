import { memo, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { normalizeAnswer } from '@/domain/grading';
import { getCurrentQuestion, isResolved } from '@/domain/questionRun';
import { useAttempt } from '@/hooks/useAttempt';
import { t } from '@/i18n';

import { CourseText } from '../CourseText';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useAnswerStyles } from './answerStyles';
import { GradeIcon, type Grade } from './GradeIcon';

interface ChoiceProps {
  choice: string;
  number: number;
  grade: Grade | null;
  isDisabled: boolean;
  ref?: Ref<View>;
}

const Choice = memo(function Choice(props: ChoiceProps): ReactElement {
  const { choice, number, grade, isDisabled, ref } = props;
  const answerStyles = useAnswerStyles();
  const gradeAnswer = useAttempt((state) => state.gradeAnswer);
  const gradeColor = grade === 'correct' ? 'success' : 'textSecondary';
  return (
    <Touchable
      ref={ref}
      testID="choice"
      label={grade ? t(`solve.${grade}Answer`, { answer: choice }) : choice}
      disabled={isDisabled}
      onPress={() => gradeAnswer(choice)}
      style={[answerStyles.frame, answerStyles.row, grade && answerStyles[grade]]}
    >
      <Text preset="secondaryBold" color="textSecondary">
        {number}
      </Text>
      <CourseText
        text={choice}
        preset="example"
        color={isDisabled ? gradeColor : 'text'}
        style={answerStyles.text}
      />
      {grade && <GradeIcon grade={grade} />}
    </Touchable>
  );
});

/** `anchorRef` receives the lowest choice that carries a grade. */
export function ChoiceList({ anchorRef }: { anchorRef: Ref<View> }): ReactElement {
  const run = useAttempt((state) => state.run);
  const { choices, answer } = getCurrentQuestion(run);
  const rejectedChoices = run.rejectedAnswers.map(normalizeAnswer);

  function getGrade(choice: string): Grade | null {
    if (rejectedChoices.includes(choice)) return 'wrong';
    return isResolved(run.phase) && choice === answer ? 'correct' : null;
  }

  const anchorChoice = choices.filter((choice) => getGrade(choice) !== null).at(-1);
  return (
    <View style={styles.list}>
      {choices.map((choice, index) => (
        <Choice
          key={index}
          ref={choice === anchorChoice ? anchorRef : undefined}
          choice={choice}
          number={index + 1}
          grade={getGrade(choice)}
          isDisabled={run.phase !== 'answering' || getGrade(choice) !== null}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: 10 } });
