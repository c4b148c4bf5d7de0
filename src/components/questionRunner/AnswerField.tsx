import { useState, type ReactElement, type Ref } from 'react';
import { AccessibilityInfo, StyleSheet, TextInput, View } from 'react-native';

import { findInputProblem, MAX_ANSWER_LENGTH } from '@/domain/grading';
import { useAttempt, useAttemptStore } from '@/hooks/useAttempt';
import { useTheme } from '@/hooks/useTheme';
import { t } from '@/i18n';

import { Button } from '../Button';
import { Text } from '../Text';
import { useAnswerStyles } from './answerStyles';
import { KeyboardHelpLink } from './KeyboardHelpLink';

interface AnswerFieldProps {
  questionId: string;
  /** Receives the field and its submit button, which must stay above the keyboard. */
  anchorRef: Ref<View>;
}

/** The field is uncontrolled and has no `maxLength`: either breaks Hangul composition on iOS. */
export function AnswerField({ questionId, anchorRef }: AnswerFieldProps): ReactElement {
  const { colors, scheme, textStyles, textColors } = useTheme();
  const { fontFamily, fontSize } = textStyles.example;
  const answerStyles = useAnswerStyles();
  const attemptStore = useAttemptStore();
  const [initialDraft] = useState(attemptStore.getState().draft);
  const [isTooLong, setIsTooLong] = useState(false);
  const isEmpty = useAttempt((state) => findInputProblem(state.draft) === 'empty');
  const tooLongMessage = t('solve.tooLong', { n: MAX_ANSWER_LENGTH });

  function updateDraft(text: string): void {
    attemptStore.getState().setDraft(questionId, text);
    setIsTooLong(false);
  }

  function submitDraft(): void {
    const { draft, gradeAnswer } = attemptStore.getState();
    if (findInputProblem(draft) !== 'tooLong') return gradeAnswer(draft);
    setIsTooLong(true);
    AccessibilityInfo.announceForAccessibility(tooLongMessage);
  }

  return (
    <View>
      <View ref={anchorRef} style={styles.form}>
        <TextInput
          aria-label={t('solve.answerField')}
          defaultValue={initialDraft}
          onChangeText={updateDraft}
          onSubmitEditing={submitDraft}
          submitBehavior="submit"
          returnKeyType="done"
          autoFocus
          autoCorrect={false}
          spellCheck={false}
          autoCapitalize="none"
          autoComplete="off"
          allowFontScaling={false}
          keyboardAppearance={scheme}
          placeholder={t('solve.placeholder')}
          placeholderTextColor={colors.textSecondary}
          style={[
            answerStyles.frame,
            answerStyles.focused,
            textColors.text,
            { fontFamily, fontSize },
          ]}
        />
        {isTooLong && (
          <Text preset="secondaryBold" color="error">
            {tooLongMessage}
          </Text>
        )}
        <Button label={t('solve.submit')} isDisabled={isEmpty} onPress={submitDraft} />
      </View>
      <KeyboardHelpLink />
    </View>
  );
}

const styles = StyleSheet.create({ form: { gap: 10 } });
