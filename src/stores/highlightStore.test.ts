import { loadLesson } from '@/content/course';
import { saveHighlight } from '@/database/highlightRepository';

import type { HighlightTarget } from './highlightStore';
import { launchStores } from '../../test/support/storeDriver';
import {
  getUserState,
  readRows,
  relaunchStores,
  type LaunchedStores,
} from '../../test/support/storeInspection';

const TARGET: HighlightTarget = { pointId: 'go-sipda', field: 'explanation' };
const { text } = loadLesson(TARGET.pointId).explanation;

let stores: LaunchedStores;

function addHighlight(start: number, end: number, target = TARGET) {
  stores.highlightStore.getState().addHighlight(target, { start, end });
}

function clearHighlight(start: number, end: number) {
  stores.highlightStore.getState().clearHighlight(TARGET, { start, end });
}

async function readStoredRanges() {
  const rows = await readRows(stores.device, 'highlight');
  return rows.map((row) => [Number(row.start_offset), row.end_offset]).sort(([a], [b]) => +a - +b);
}

beforeEach(async () => {
  stores = await launchStores();
});

describe('addHighlight', () => {
  it('keeps the range and its text across a relaunch', async () => {
    addHighlight(2, 9);
    expect(getUserState(await relaunchStores(stores.device)).highlights).toMatchObject([
      { ...TARGET, start: 2, end: 9, highlightedText: text.slice(2, 9) },
    ]);
  });

  it.each([
    ['an overlapping', 8, 15, [[5, 15]]],
    ['an adjacent', 10, 15, [[5, 15]]],
    ['a nested', 6, 8, [[5, 10]]],
  ])('merges %s range into one row', async (_, start, end, expected) => {
    addHighlight(5, 10);
    addHighlight(start, end);
    expect(await readStoredRanges()).toEqual(expected);
  });

  it('keeps ranges with one character between them separate', async () => {
    addHighlight(5, 10);
    addHighlight(11, 15);
    expect(await readStoredRanges()).toEqual([
      [5, 10],
      [11, 15],
    ]);
  });

  it('merges two highlights that the new range connects', async () => {
    addHighlight(0, 5);
    addHighlight(10, 15);
    addHighlight(5, 10);
    expect(await readStoredRanges()).toEqual([[0, 15]]);
  });

  it('does not merge across fields or points', async () => {
    addHighlight(0, 5);
    addHighlight(0, 5, { ...TARGET, field: 'usage' });
    addHighlight(0, 5, { ...TARGET, pointId: 'ida' });
    expect(await readStoredRanges()).toHaveLength(3);
  });
});

describe('clearHighlight', () => {
  it('deletes only the highlight in the range', async () => {
    addHighlight(0, 5);
    addHighlight(10, 15);
    clearHighlight(0, 5);
    expect(getUserState(stores).highlights).toMatchObject([{ start: 10, end: 15 }]);
    expect(await readStoredRanges()).toEqual([[10, 15]]);
  });

  it('keeps the parts that extend beyond the range', async () => {
    addHighlight(0, 15);
    clearHighlight(5, 10);
    expect(await readStoredRanges()).toEqual([
      [0, 5],
      [10, 15],
    ]);
  });
});

describe('after a release edits the lesson text', () => {
  async function relaunchWithHighlight(highlightedText: string) {
    await saveHighlight(stores.device.file.connect(), {
      ...TARGET,
      id: 'old',
      start: 0,
      end: highlightedText.length,
      highlightedText,
      createdAt: '2026-01-01T00:00:00.000Z',
    });
    stores = await relaunchStores(stores.device);
  }

  it('merges a moved highlight at its new offset', async () => {
    await relaunchWithHighlight(text.slice(20, 35));
    addHighlight(35, 40);
    expect(await readStoredRanges()).toEqual([[20, 40]]);
  });

  it('deletes a moved highlight at its new offset', async () => {
    await relaunchWithHighlight(text.slice(20, 35));
    clearHighlight(20, 35);
    expect(await readStoredRanges()).toEqual([]);
  });

  it('keeps the row of removed text when its old range is edited', async () => {
    await relaunchWithHighlight('削除された文');
    addHighlight(0, 10);
    clearHighlight(0, 10);
    expect(await readRows(stores.device, 'highlight')).toMatchObject([{ id: 'old' }]);
  });
});
