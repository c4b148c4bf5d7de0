import { createRecordId } from './recordId';
import { createSeededRandom } from '../../test/support/fakeDevice';

it('creates distinct ids when the clock repeats an instant', () => {
  const random = createSeededRandom();
  const ids = Array.from({ length: 1000 }, () => createRecordId(new Date(0), random));
  expect(new Set(ids).size).toBe(1000);
});
