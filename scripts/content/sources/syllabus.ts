import { readFileSync } from 'node:fs';

import { z } from 'zod';

import type { PointSummary } from '@/content/types';
import { getQuestIdForOrder } from '@/domain/quest';
import { LEVELS } from '@/domain/types';

import { SYLLABUS_PATH } from '../paths';

export interface SyllabusPoint extends PointSummary {
  confusableIds: string[];
}

const rowSchema = z.object({
  order: z.coerce.number().int().positive(),
  id: z.string().regex(/^[a-z0-9-]+$/),
  level: z.enum(LEVELS),
  testGrade: z.string().min(1),
  title: z.string().min(1),
  meaningJa: z.string().min(1),
  confusableIds: z.string(),
});

export function parseSyllabus(tsv: string): SyllabusPoint[] {
  const [columns = [], ...rows] = tsv
    .split(/\r?\n/)
    .filter((line) => line !== '')
    .map((line) => line.split('\t'));

  return rows.map((cells, rowIndex) => {
    const result = rowSchema.safeParse(
      Object.fromEntries(columns.map((column, index) => [column, cells[index]])),
    );
    if (!result.success) {
      throw new Error(`${SYLLABUS_PATH}: row ${rowIndex + 1}: ${z.prettifyError(result.error)}`);
    }
    const { testGrade, confusableIds, ...point } = result.data;
    return {
      ...point,
      testGrades: testGrade,
      confusableIds: confusableIds.split(',').filter((id) => id !== ''),
    };
  });
}

export function readSyllabus(): SyllabusPoint[] {
  return parseSyllabus(readFileSync(SYLLABUS_PATH, 'utf8'));
}

export function getPoint(syllabus: SyllabusPoint[], pointId: string): SyllabusPoint {
  const point = syllabus.find(({ id }) => id === pointId);
  if (!point) throw new Error(`${SYLLABUS_PATH} has no point with id "${pointId}"`);
  return point;
}

/** Returns the block of points that the quest with `questId` tests. */
export function listQuestPoints(syllabus: SyllabusPoint[], questId: number): SyllabusPoint[] {
  return syllabus.filter(({ order }) => getQuestIdForOrder(order) === questId);
}
