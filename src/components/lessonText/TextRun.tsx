import { useMemo, type ReactElement } from 'react';
import {
  StyleSheet,
  View,
  type AccessibilityActionEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { ColorName } from '@/constants/colors';
import type { TextPresetName } from '@/constants/typography';
import { clipRanges, mergeRanges } from '@/domain/highlightRange';
import { splitIntoSegments, type BreakStyle } from '@/domain/lineBreaking';
import type { TextRange } from '@/domain/types';
import { useStores } from '@/hooks/useStores';
import { t } from '@/i18n';

import { useLessonField, useStoredRanges } from './fieldContext';
import { LINE_GAP, Segment } from './Segment';

interface TextRunProps {
  range: TextRange;
  preset: TextPresetName;
  color?: ColorName;
  breakStyle?: BreakStyle;
  isHeading?: boolean;
  /** Adds context for screen readers, such as a table cell's column. */
  formatLabel?: (text: string) => string;
  style?: StyleProp<ViewStyle>;
}

const ADD_ACTION = { name: 'highlight', label: t('highlighter.addAction') };
const CLEAR_ACTION = { name: 'clearHighlight', label: t('highlighter.clearAction') };
const HIGHLIGHTED_HINT = t('highlighter.highlighted');

/** Returns the stored highlights and the one being traced, merged and clipped to `range`. */
function useStrokes(range: TextRange): TextRange[] {
  const storedRanges = useStoredRanges();
  const tracedPart = useStore(
    useLessonField().traceStore,
    useShallow(({ tracedRange }) =>
      tracedRange ? clipRanges([tracedRange], range)[0] : undefined,
    ),
  );
  return mergeRanges(clipRanges(tracedPart ? [...storedRanges, tracedPart] : storedRanges, range));
}

/** A paragraph, list item or table cell. Screen readers get it as one element. */
export function TextRun({
  range,
  preset,
  color = 'text',
  breakStyle = 'prose',
  isHeading = false,
  formatLabel,
  style,
}: TextRunProps): ReactElement {
  const { highlightStore } = useStores();
  const { target, lessonText, locator, isReadOnly } = useLessonField();
  const strokes = useStrokes(range);
  const { start, end } = range;
  const segments = useMemo(
    () => splitIntoSegments(lessonText.text, { start, end }, breakStyle),
    [lessonText, start, end, breakStyle],
  );
  const text = lessonText.text.slice(start, end);
  const isHighlighted = strokes.length > 0;
  const actions = isHighlighted ? [ADD_ACTION, CLEAR_ACTION] : [ADD_ACTION];

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const { addHighlight, clearHighlight } = highlightStore.getState();
    if (nativeEvent.actionName === ADD_ACTION.name) addHighlight(target, { start, end });
    if (nativeEvent.actionName === CLEAR_ACTION.name) clearHighlight(target, { start, end });
  }

  return (
    <View
      ref={(element) => locator.registerRun(range, element)}
      testID={`${target.field}-run-${start}-${end}`}
      accessible
      role={isHeading ? 'heading' : undefined}
      aria-label={formatLabel?.(text) ?? text}
      accessibilityHint={isHighlighted ? HIGHLIGHTED_HINT : undefined}
      accessibilityActions={isReadOnly ? undefined : actions}
      onAccessibilityAction={handleAccessibilityAction}
      style={[styles.run, style]}
    >
      {segments.map((segment) => (
        <Segment
          key={segment.start}
          range={segment}
          preset={preset}
          color={color}
          strokes={strokes.filter(
            (stroke) => stroke.start < segment.end && segment.start < stroke.end,
          )}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  run: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    alignContent: 'center',
    rowGap: LINE_GAP,
  },
});
