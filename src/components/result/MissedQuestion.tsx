import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CARD_GAP, CARD_PADDING } from '@/constants/spacing';
import type { AnswerRecord } from '@/domain/types';
import { t } from '@/i18n';
import { isQuestQuestion, type RunnerQuestion } from '@/stores/attemptPlan';

import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { Explanation } from '../questionRunner/Explanation';
import { GradeIcon } from '../questionRunner/GradeIcon';
import { QuestionAudioButton } from '../questionRunner/QuestionAudioButton';
import { QuestionPrompt } from '../questionRunner/QuestionPrompt';
import { Text } from '../Text';

interface MissedQuestionProps {
  question: RunnerQuestion;
  record: AnswerRecord;
  number: number;
}

/** A row that expands to the question's explanation. */
export function MissedQuestion({ question, record, number }: MissedQuestionProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const status = t(record.correctFinal ? 'result.missedRetried' : 'result.missedWrong', {
    n: number,
  });
  const title = t('feedback.answerIs', { answer: question.answer });
  return (
    <View>
      <ListRow
        label={`${title}、${status}`}
        isExpanded={isExpanded}
        title={title}
        subtitle={status}
        leading={<GradeIcon grade="wrong" />}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textSecondary" />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <View style={styles.details}>
          <QuestionPrompt question={question} isAnswerShown />
          <View style={styles.answerRow}>
            <Text preset="secondaryBold" color="error" style={styles.firstAnswer}>
              {t('result.firstAnswer')}
              {record.firstAnswer}
            </Text>
            {!isQuestQuestion(question) && <QuestionAudioButton clipId={question.audioFile} />}
          </View>
          <Explanation question={question} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: 8, paddingHorizontal: CARD_PADDING, paddingVertical: 4 },
  answerRow: { flexDirection: 'row', alignItems: 'center', gap: CARD_GAP },
  firstAnswer: { flex: 1 },
});
