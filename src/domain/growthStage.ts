export type GrowthStage = 'seed' | 'sprout' | 'flower';

export function getGrowthStage(studiedCount: number, totalCount: number): GrowthStage {
  if (studiedCount * 3 < totalCount) return 'seed';
  return studiedCount * 3 < totalCount * 2 ? 'sprout' : 'flower';
}
