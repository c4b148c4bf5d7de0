export interface Coordinates {
  x: number;
  y: number;
}

export interface Rectangle {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface Hit<Item> {
  item: Item;
  /** From the position to the item's rectangle; 0 if the position is inside it. */
  distance: number;
}

/** Returns the item on the line nearest to `position` that is horizontally nearest to it. */
export function findNearest<Item>(
  items: Iterable<Item>,
  { x, y }: Coordinates,
  getRectangle: (item: Item) => Rectangle,
): Hit<Item> | undefined {
  let nearest: { item: Item; gapX: number; gapY: number } | undefined;
  for (const item of items) {
    const { left, top, right, bottom } = getRectangle(item);
    const gapX = Math.max(left - x, x - right, 0);
    // Rounded, so that the items of one line tie despite subpixel differences.
    const gapY = Math.round(Math.max(top - y, y - bottom, 0));
    if (!nearest || gapY < nearest.gapY || (gapY === nearest.gapY && gapX < nearest.gapX)) {
      nearest = { item, gapX, gapY };
    }
    if (gapX === 0 && gapY === 0) break;
  }
  return nearest && { item: nearest.item, distance: Math.hypot(nearest.gapX, nearest.gapY) };
}
