import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  View,
  type AccessibilityActionEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { shallow } from 'zustand/shallow';

import type { ColorName } from '@/constants/colors';
import type { TextPresetName } from '@/constants/typography';
import { clipRanges } from '@/domain/highlightRange';
import { splitIntoSegments, type BreakStyle } from '@/domain/lineBreaking';
import type { TextRange } from '@/domain/types';
import { useStores } from '@/hooks/useStores';

import { useDrawnRanges, useField } from './fieldContext';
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

type RunContentProps = TextRunProps & { strokes: TextRange[] };

/** A paragraph, list item or table cell. Screen readers get it as one element. */
export function TextRun(props: TextRunProps): ReactElement {
  return <RunContent {...props} strokes={clipRanges(useDrawnRanges(), props.range)} />;
}

/** Compares `strokes` by value, so that a drag re-renders only the runs whose strokes changed. */
function areRunPropsEqual(previous: RunContentProps, next: RunContentProps): boolean {
  return (
    shallow({ ...previous, strokes: null }, { ...next, strokes: null }) &&
    JSON.stringify(previous.strokes) === JSON.stringify(next.strokes)
  );
}

const RunContent = memo(function RunContent({
  range,
  preset,
  color = 'text',
  breakStyle = 'prose',
  isHeading = false,
  formatLabel,
  style,
  strokes,
}: RunContentProps): ReactElement {
  const { t } = useTranslation();
  const { highlightStore } = useStores();
  const { target, lessonText, locator, isReadOnly } = useField();
  const { start, end } = range;
  const segments = useMemo(
    () => splitIntoSegments(lessonText.text, { start, end }, breakStyle),
    [lessonText, start, end, breakStyle],
  );
  const text = lessonText.text.slice(start, end);
  const isHighlighted = strokes.length > 0;
  const addAction = { name: 'highlight', label: t('highlighter.addAction') };
  const clearAction = { name: 'clearHighlight', label: t('highlighter.clearAction') };
  const actions = isHighlighted ? [addAction, clearAction] : [addAction];

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const { addHighlight, clearHighlight } = highlightStore.getState();
    if (nativeEvent.actionName === addAction.name) addHighlight(target, { start, end });
    if (nativeEvent.actionName === clearAction.name) clearHighlight(target, { start, end });
  }

  return (
    <View
      ref={(element) => locator.registerRun(range, element)}
      testID={`${target.field}-run-${start}-${end}`}
      accessible
      role={isHeading ? 'heading' : undefined}
      aria-label={formatLabel?.(text) ?? text}
      accessibilityHint={isHighlighted ? t('highlighter.highlighted') : undefined}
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
}, areRunPropsEqual);

const styles = StyleSheet.create({
  run: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    alignContent: 'center',
    rowGap: LINE_GAP,
  },
});
