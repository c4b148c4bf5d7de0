import { createStore, type StoreApi } from 'zustand/vanilla';

import { loadLesson } from '@/content/course';
import { deleteHighlight, saveHighlight } from '@/database/highlightRepository';
import {
  listConnectedHighlights,
  listDrawnRanges,
  mergeRanges,
  subtractRange,
} from '@/domain/highlightRange';
import { createRecordId } from '@/domain/recordId';
import type { Highlight, LessonField, TextRange } from '@/domain/types';

import type { StoreDependencies } from './types';

export interface HighlightTarget {
  pointId: string;
  field: LessonField;
}

export interface HighlightState {
  highlights: readonly Highlight[];
  addHighlight(target: HighlightTarget, range: TextRange): void;
  /** Removes the highlight from `range`, keeping the parts that extend beyond it. */
  clearHighlight(target: HighlightTarget, range: TextRange): void;
}

export function filterHighlights(
  highlights: readonly Highlight[],
  { pointId, field }: HighlightTarget,
): Highlight[] {
  return highlights.filter((row) => row.pointId === pointId && row.field === field);
}

export function createHighlightStore(
  { services: { clock, random }, writeQueue }: StoreDependencies,
  initialHighlights: Highlight[],
): StoreApi<HighlightState> {
  return createStore((set, get) => {
    /** Replaces the highlights connected to `range` with the result of `editRanges`. */
    function replaceConnectedHighlights(
      target: HighlightTarget,
      range: TextRange,
      editRanges: (connectedRanges: TextRange[]) => TextRange[],
    ): void {
      const { highlights } = get();
      const { text } = loadLesson(target.pointId)[target.field];
      const now = clock.getNow();
      const removed = listConnectedHighlights(filterHighlights(highlights, target), text, range);
      const added = editRanges(listDrawnRanges(removed, text)).map(({ start, end }) => ({
        ...target,
        id: createRecordId(now, random),
        start,
        end,
        highlightedText: text.slice(start, end),
        createdAt: now.toISOString(),
      }));

      set({ highlights: [...highlights.filter((row) => !removed.includes(row)), ...added] });
      writeQueue.enqueueWrite(async (database) => {
        for (const { id } of removed) await deleteHighlight(database, id);
        for (const highlight of added) await saveHighlight(database, highlight);
      });
    }

    return {
      highlights: initialHighlights,

      addHighlight(target, range) {
        replaceConnectedHighlights(target, range, (ranges) => mergeRanges([...ranges, range]));
      },

      clearHighlight(target, range) {
        replaceConnectedHighlights(target, range, (ranges) =>
          ranges.flatMap((connectedRange) => subtractRange(connectedRange, range)),
        );
      },
    };
  });
}
