import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { CARD_GAP, PAGE_MARGIN } from '@/constants/spacing';
import { QUEST_BLOCK_SIZE } from '@/domain/quest';
import { useAttempt } from '@/hooks/useAttempt';
import { t } from '@/i18n';

import { CardListRow } from '../CardListRow';
import { SectionTitle } from '../SectionTitle';
import { MissedQuestion } from './MissedQuestion';

/**
 * Scrolls `header` and the questions whose first answer was wrong, of which a drill can have
 * hundreds. A `FlatList`, because a recycled row would keep another question's expanded state.
 */
export function MissedQuestionList({ header }: { header: ReactNode }): ReactElement {
  const { questions, answers } = useAttempt((state) => state.run);
  const missed = questions.flatMap((question, index) => {
    const record = answers[index];
    return record && !record.correctFirst ? { question, record, number: index + 1 } : [];
  });
  return (
    <FlatList
      data={missed}
      keyExtractor={({ question }) => question.id}
      initialNumToRender={QUEST_BLOCK_SIZE}
      renderItem={({ item, index }) => (
        <CardListRow index={index} rowCount={missed.length}>
          <MissedQuestion {...item} />
        </CardListRow>
      )}
      ListHeaderComponent={
        <>
          {header}
          {missed.length > 0 && <SectionTitle>{t('result.missedTitle')}</SectionTitle>}
        </>
      }
      ListHeaderComponentStyle={styles.header}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: CARD_GAP, paddingBottom: CARD_GAP },
  list: { paddingHorizontal: PAGE_MARGIN, paddingTop: 20, paddingBottom: PAGE_MARGIN },
});
