import { findNearest } from './hitTest';

/** Two lines of text with a 4-point gap; the second line is shorter. */
const RECTANGLES = {
  firstLeft: { left: 0, top: 0, right: 20, bottom: 20 },
  firstRight: { left: 20, top: 0.3, right: 200, bottom: 20.3 },
  second: { left: 0, top: 24, right: 20, bottom: 44 },
};

function findHit(x: number, y: number) {
  return findNearest(Object.keys(RECTANGLES), { x, y }, (name) => RECTANGLES[name]);
}

describe('findNearest', () => {
  it('returns the item under the point at distance 0', () => {
    expect(findHit(30, 10)).toEqual({ item: 'firstRight', distance: 0 });
  });

  it('stays on a short line past its end, although the line above is nearer', () => {
    expect(findHit(150, 30)).toEqual({ item: 'second', distance: 130 });
  });

  it('selects the nearer line in the gap between lines', () => {
    expect(findHit(10, 21).item).toBe('firstLeft');
    expect(findHit(10, 23).item).toBe('second');
  });

  it('ignores subpixel differences between the items of a line', () => {
    expect(findHit(100, -10).item).toBe('firstRight');
  });

  it('measures the distance to the nearest corner', () => {
    expect(findHit(23, 48)).toEqual({ item: 'second', distance: 5 });
  });

  it('returns undefined without items', () => {
    expect(findNearest([], { x: 0, y: 0 }, () => RECTANGLES.second)).toBeUndefined();
  });
});
