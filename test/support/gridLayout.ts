import type { Coordinates, Rectangle } from '@/domain/hitTest';

const CELL_SIZE = 20;
/** Not at the window's origin, so that a test fails if a gesture's point is not translated. */
const ORIGIN = { x: 32, y: -500 };

/** Returns the center of the character at `offset`, relative to its field. */
export function getCharacterPoint(offset: number): Coordinates {
  return { x: CELL_SIZE / 2, y: (offset + 0.5) * CELL_SIZE };
}

/** Lays lesson text out one character per line, using the offsets in each element's `testID`. */
export function measureOnGrid(this: { props: { testID?: string } }): Rectangle {
  const [start = 0, end = start + 1] = this.props.testID?.match(/\d+/g)?.map(Number) ?? [];
  return {
    left: ORIGIN.x,
    right: ORIGIN.x + CELL_SIZE,
    top: ORIGIN.y + start * CELL_SIZE,
    bottom: ORIGIN.y + end * CELL_SIZE,
  };
}
