import type { AnswerRecord } from '@/domain/types';

import type { Database } from './types';
import { upsertRow } from './upsertRow';

export function saveAnswer(
  database: Database,
  attemptId: string,
  record: AnswerRecord,
): Promise<void> {
  return upsertRow(database, 'answer_log', {
    attempt_id: attemptId,
    question_id: record.questionId,
    first_answer: record.firstAnswer,
    final_answer: record.finalAnswer,
    correct_first: record.correctFirst,
    correct_final: record.correctFinal,
    used_try_again: record.usedTryAgain,
  });
}
