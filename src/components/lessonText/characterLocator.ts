import { findNearest, type Point, type Rectangle } from '@/domain/hitTest';
import type { TextRange } from '@/domain/types';

interface Measurable {
  getBoundingClientRect(): Rectangle;
}

/**
 * Finds characters by position. React Native has no hit test for text, so each character is a
 * view. The registration methods are ref callbacks: a null `element` unregisters.
 */
export interface CharacterLocator {
  registerContainer(element: Measurable | null): void;
  registerRun(range: TextRange, element: Measurable | null): void;
  registerCharacter(offset: number, element: Measurable | null): void;
  /** `point` is relative to the container. Measures on demand, so scrolling invalidates nothing. */
  findCharacter(point: Point): { offset: number; distance: number } | undefined;
}

export function createCharacterLocator(): CharacterLocator {
  let container: Measurable | null = null;
  const runsByStart = new Map<number, { range: TextRange; element: Measurable }>();
  const charactersByOffset = new Map<number, { offset: number; element: Measurable }>();

  function measureElement({ element }: { element: Measurable }): Rectangle {
    return element.getBoundingClientRect();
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
      if (element) charactersByOffset.set(offset, { offset, element });
      else charactersByOffset.delete(offset);
    },

    findCharacter({ x, y }) {
      if (!container) return undefined;
      const { left, top } = container.getBoundingClientRect();
      const windowPoint = { x: left + x, y: top + y };
      const run = findNearest(runsByStart.values(), windowPoint, measureElement)?.item;
      if (!run) return undefined;

      const { start, end } = run.range;
      const offsets = Array.from({ length: end - start }, (_, index) => start + index);
      const characters = offsets.flatMap((offset) => charactersByOffset.get(offset) ?? []);
      const hit = findNearest(characters, windowPoint, measureElement);
      return hit && { offset: hit.item.offset, distance: hit.distance };
    },
  };
}
