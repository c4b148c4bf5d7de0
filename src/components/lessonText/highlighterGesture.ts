import { Gesture, type ComposedGesture, type PanGesture } from 'react-native-gesture-handler';

import type { Coordinates } from '@/domain/hitTest';
import type { TextRange } from '@/domain/types';

import type { CharacterFinder } from './characterLocator';

const HORIZONTAL_ACTIVATION_DISTANCE = 6;
const SCROLL_DISTANCE = 10;
const LONG_PRESS_MS = 300;

/** Positions are relative to the view that the gesture is attached to. */
interface HighlighterGestureOptions {
  testId: string;
  isEnabled: boolean;
  createFinder: () => CharacterFinder;
  /** Receives the range under the finger, and null when the drag ends or is cancelled. */
  onTrace: (range: TextRange | null) => void;
  onCommit: (range: TextRange) => void;
  onTap: (position: Coordinates) => void;
}

interface Tracer {
  setAnchor(position: Coordinates): void;
  extendTrace(position: Coordinates): void;
  endTrace(position: Coordinates, isSuccess: boolean): void;
}

/**
 * The callbacks are methods because the worklets Babel plugin rewrites a function passed directly
 * to a gesture, even with `runOnJS`, and gives it a private copy of every variable it closes over.
 */
function createTracer({ createFinder, onTrace, onCommit }: HighlighterGestureOptions): Tracer {
  let findCharacter: CharacterFinder | undefined;
  let anchorOffset: number | undefined;
  let tracedRange: TextRange | null = null;
  return {
    setAnchor(position) {
      findCharacter = createFinder();
      anchorOffset = findCharacter(position)?.offset;
    },

    extendTrace(position) {
      const offset = findCharacter?.(position)?.offset;
      if (anchorOffset === undefined || offset === undefined) return;
      const start = Math.min(anchorOffset, offset);
      const end = Math.max(anchorOffset, offset) + 1;
      if (start === tracedRange?.start && end === tracedRange.end) return;
      tracedRange = { start, end };
      onTrace(tracedRange);
    },

    endTrace(_position, isSuccess) {
      if (isSuccess && tracedRange) onCommit(tracedRange);
      tracedRange = null;
      onTrace(null);
    },
  };
}

/** A sideways drag or a long press traces; a vertical drag is left to the scroll view. */
export function createHighlighterGesture(options: HighlighterGestureOptions): ComposedGesture {
  const { testId, isEnabled, onTap } = options;
  const tracer = createTracer(options);

  function createPan(name: string): PanGesture {
    return (
      Gesture.Pan()
        .withTestId(`${testId}-${name}`)
        .enabled(isEnabled)
        .maxPointers(1)
        .runOnJS(true)
        // By the time of `onStart` the finger has already left the first character.
        .onBegin(tracer.setAnchor)
        .onStart(tracer.extendTrace)
        .onUpdate(tracer.extendTrace)
        // Not `onFinalize`: the pan that loses the race fires that too.
        .onEnd(tracer.endTrace)
    );
  }

  return Gesture.Race(
    createPan('drag')
      .activeOffsetX([-HORIZONTAL_ACTIVATION_DISTANCE, HORIZONTAL_ACTIVATION_DISTANCE])
      .failOffsetY([-SCROLL_DISTANCE, SCROLL_DISTANCE]),
    createPan('long-press').activateAfterLongPress(LONG_PRESS_MS),
    Gesture.Tap()
      .withTestId(`${testId}-tap`)
      .enabled(isEnabled)
      .maxDuration(LONG_PRESS_MS)
      .maxDistance(SCROLL_DISTANCE)
      .runOnJS(true)
      .onEnd((position, isSuccess) => {
        if (isSuccess) onTap(position);
      }),
  );
}
