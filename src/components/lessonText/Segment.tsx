import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { FONT_BOLD, type TextPresetName } from '@/constants/typography';
import { containsOffset } from '@/domain/highlightRange';
import type { TextRange } from '@/domain/types';
import { createStylesHook } from '@/hooks/useTheme';

import { Text } from '../Text';
import { useLessonField } from './fieldContext';

/** A plain space at the edge of a `Text` has no width. */
const NO_BREAK_SPACE = '\u00A0';
const STROKE_END_RADIUS = 5;
export const LINE_GAP = 6;

interface SegmentProps {
  range: TextRange;
  preset: TextPresetName;
  color: ColorName;
  /** The marker strokes that touch this segment. */
  strokes: TextRange[];
}

/** Characters that stay on one line, unless together they are wider than the line. */
export const Segment = memo(function Segment(props: SegmentProps): ReactElement {
  const { range, preset, color, strokes } = props;
  const { target, lessonText, locator } = useLessonField();
  const styles = useStyles();

  function renderCharacter(offset: number): ReactElement {
    const character = lessonText.text.charAt(offset);
    const isEmphasized = lessonText.emphasis.some((emphasis) => containsOffset(emphasis, offset));
    const stroke = strokes.find((candidate) => containsOffset(candidate, offset));
    return (
      <Text
        key={offset}
        ref={(element) => locator.registerCharacter(offset, element)}
        testID={`${target.field}-character-${offset}`}
        accessible={false}
        preset={preset}
        color={isEmphasized ? 'primaryText' : color}
        style={[
          isEmphasized && styles.emphasized,
          stroke && styles.stroke,
          stroke?.start === offset && styles.strokeStart,
          stroke?.end === offset + 1 && styles.strokeEnd,
        ]}
      >
        {character === ' ' ? NO_BREAK_SPACE : character}
      </Text>
    );
  }

  const length = range.end - range.start;
  if (length === 1) return renderCharacter(range.start);
  return (
    <View style={styles.segment}>
      {Array.from({ length }, (_, index) => renderCharacter(range.start + index))}
    </View>
  );
}, areSegmentPropsEqual);

/** Ignores where a stroke starts or ends beyond `range`, since the segment does not draw that. */
function areStrokesEqual(range: TextRange, previous: TextRange[], next: TextRange[]): boolean {
  const clampOffset = (offset: number): number =>
    Math.min(Math.max(offset, range.start - 1), range.end + 1);
  return (
    previous.length === next.length &&
    previous.every(({ start, end }, index) => {
      const stroke = next[index];
      return (
        stroke &&
        clampOffset(start) === clampOffset(stroke.start) &&
        clampOffset(end) === clampOffset(stroke.end)
      );
    })
  );
}

function areSegmentPropsEqual(previous: SegmentProps, next: SegmentProps): boolean {
  return (
    previous.range === next.range &&
    previous.preset === next.preset &&
    previous.color === next.color &&
    areStrokesEqual(next.range, previous.strokes, next.strokes)
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  segment: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', rowGap: LINE_GAP },
  emphasized: { fontFamily: FONT_BOLD },
  stroke: { backgroundColor: colors.highlight },
  strokeStart: {
    borderTopLeftRadius: STROKE_END_RADIUS,
    borderBottomLeftRadius: STROKE_END_RADIUS,
  },
  strokeEnd: {
    borderTopRightRadius: STROKE_END_RADIUS,
    borderBottomRightRadius: STROKE_END_RADIUS,
  },
}));
