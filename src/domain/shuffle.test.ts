import { shuffleItems } from './shuffle';
import { createSeededRandom } from '../../test/support/fakeDevice';

it('produces all six permutations of three items, and nothing else', () => {
  const random = createSeededRandom();
  const results = Array.from({ length: 100 }, () => shuffleItems([1, 2, 3], random).join(''));
  expect(new Set(results)).toEqual(new Set(['123', '132', '213', '231', '312', '321']));
});

it('does not mutate its input', () => {
  const items = [1, 2, 3, 4, 5, 6];
  shuffleItems(items, createSeededRandom());
  expect(items).toEqual([1, 2, 3, 4, 5, 6]);
});
