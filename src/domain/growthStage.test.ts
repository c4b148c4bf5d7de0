import { getGrowthStage } from './growthStage';

describe.each([
  { totalCount: 60, sproutCount: 20, flowerCount: 40 },
  { totalCount: 100, sproutCount: 34, flowerCount: 67 },
  { totalCount: 40, sproutCount: 14, flowerCount: 27 },
])('a level of $totalCount points', ({ totalCount, sproutCount, flowerCount }) => {
  it(`is a seed below ${sproutCount} studied points`, () => {
    expect(getGrowthStage(0, totalCount)).toBe('seed');
    expect(getGrowthStage(sproutCount - 1, totalCount)).toBe('seed');
  });

  it(`is a sprout from ${sproutCount} to ${flowerCount - 1}`, () => {
    expect(getGrowthStage(sproutCount, totalCount)).toBe('sprout');
    expect(getGrowthStage(flowerCount - 1, totalCount)).toBe('sprout');
  });

  it(`is a flower from ${flowerCount}`, () => {
    expect(getGrowthStage(flowerCount, totalCount)).toBe('flower');
    expect(getGrowthStage(totalCount, totalCount)).toBe('flower');
  });
});
