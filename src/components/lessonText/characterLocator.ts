import { findNearest, type Coordinates, type Rectangle } from '@/domain/hitTest';
import type { TextRange } from '@/domain/types';

interface Measurable {
  getBoundingClientRect(): Rectangle;
}

/** Returns the character nearest to `position`, which is relative to the container. */
export type CharacterFinder = (
  position: Coordinates,
) => { offset: number; distance: number } | undefined;

/**
 * Finds characters by position. React Native has no hit test for text, so each character is a
 * view. The registration methods are ref callbacks: a null `element` unregisters.
 */
export interface CharacterLocator {
  registerContainer(element: Measurable | null): void;
  registerRun(range: TextRange, element: Measurable | null): void;
  registerCharacter(offset: number, element: Measurable | null): void;
  /** Returns a finder that measures each element once. It is valid until the text reflows or scrolls. */
  createFinder(): CharacterFinder;
}

export function createCharacterLocator(): CharacterLocator {
  let container: Measurable | null = null;
  const runsByStart = new Map<number, { range: TextRange; element: Measurable }>();
  const charactersByOffset: ({ offset: number; element: Measurable } | undefined)[] = [];

  function createFinder(): CharacterFinder {
    const origin = container?.getBoundingClientRect() ?? { left: 0, top: 0 };
    const rectangles = new Map<Measurable, Rectangle>();

    function measureElement({ element }: { element: Measurable }): Rectangle {
      const rectangle = rectangles.get(element) ?? element.getBoundingClientRect();
      rectangles.set(element, rectangle);
      return rectangle;
    }

    return ({ x, y }) => {
      const windowPosition = { x: origin.left + x, y: origin.top + y };
      const run = findNearest(runsByStart.values(), windowPosition, measureElement)?.item;
      if (!run) return undefined;
      const characters = charactersByOffset.slice(run.range.start, run.range.end);
      const hit = findNearest(
        characters.filter((entry) => entry !== undefined),
        windowPosition,
        measureElement,
      );
      return hit && { offset: hit.item.offset, distance: hit.distance };
    };
  }

  return {
    registerContainer(element) {
      container = element;
    },

    registerRun(range, element) {
      if (element && range.start < range.end) runsByStart.set(range.start, { range, element });
      else runsByStart.delete(range.start);
    },

    registerCharacter(offset, element) {
      charactersByOffset[offset] = element ? { offset, element } : undefined;
    },

    createFinder,
  };
}
