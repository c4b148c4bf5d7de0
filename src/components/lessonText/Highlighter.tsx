import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { containsOffset, listDrawnRanges } from '@/domain/highlightRange';
import type { TextRange } from '@/domain/types';
import { useStores } from '@/hooks/useStores';
import { filterHighlights } from '@/stores/highlightStore';

import { DeleteHighlightDialog } from './DeleteHighlightDialog';
import { StoredRangesContext, useLessonField } from './fieldContext';
import { createHighlighterGesture } from './highlighterGesture';

/** How far outside a highlighted character a tap still selects it, in dp. */
const TAP_MARGIN = 10;

interface HighlighterProps {
  isEnabled: boolean;
  children: ReactNode;
}

/** Draws the field's highlights over `children` and, when enabled, edits them by touch. */
export function Highlighter({ isEnabled, children }: HighlighterProps): ReactElement {
  const { highlightStore } = useStores();
  const { target, lessonText, locator, traceStore } = useLessonField();
  const [selectedRange, setSelectedRange] = useState<TextRange | null>(null);
  const highlights = useStore(
    highlightStore,
    useShallow((state) => filterHighlights(state.highlights, target)),
  );
  const storedRanges = useMemo(
    () => listDrawnRanges(highlights, lessonText.text),
    [highlights, lessonText],
  );

  const gesture = useMemo(
    () =>
      createHighlighterGesture({
        testId: target.field,
        isEnabled,
        createFinder: locator.createFinder,
        onTrace: (tracedRange) => traceStore.setState({ tracedRange }),
        onCommit: (range) => highlightStore.getState().addHighlight(target, range),
        onTap(position) {
          const hit = locator.createFinder()(position);
          if (!hit || hit.distance > TAP_MARGIN) return;
          setSelectedRange(storedRanges.find((range) => containsOffset(range, hit.offset)) ?? null);
        },
      }),
    [highlightStore, isEnabled, locator, storedRanges, target, traceStore],
  );

  return (
    <StoredRangesContext value={storedRanges}>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View ref={(element) => locator.registerContainer(element)} collapsable={false}>
          {children}
        </View>
      </GestureDetector>
      {selectedRange && (
        <DeleteHighlightDialog range={selectedRange} onClose={() => setSelectedRange(null)} />
      )}
    </StoredRangesContext>
  );
}
