import type { Page } from '@playwright/test';

import { loadLesson } from '@/content/course';
import type { LessonField } from '@/domain/types';

import type { AppDriver } from './support/appDriver';
import { expect, test } from './support/fixtures';
import {
  TouchPointer,
  getCenter,
  getCharacter,
  listHighlightedOffsets,
  scrollToCharacter,
  traceCharacters,
} from './support/touch';

const lesson = loadLesson('go-sipda');
const LONG_PRESS_MS = 600;

/** Each drag starts on the first character of `from` and ends on the first character of `to`. */
const DRAGS = [
  { name: 'within a line', field: 'explanation', from: '日本語の', to: 'したい」' },
  { name: 'backward across lines', field: 'explanation', from: '自分の', to: '日本語の' },
  { name: 'across paragraphs', field: 'explanation', from: '伝えます', to: '上げて' },
  { name: 'from a paragraph into a note', field: 'explanation', from: '強調して', to: 'ドラマ' },
  { name: 'across table cells', field: 'usage', from: '行く）', to: '食べる）' },
  { name: 'across a ×/○ pair', field: 'usage', from: '가방이', to: 'かばん' },
  { name: 'in the last paragraph', field: 'usage', from: '私はこれに', to: 'やんで' },
] as const;

function listExpectedOffsets(field: LessonField, fromOffset: number, toOffset: number): number[] {
  const start = Math.min(fromOffset, toOffset);
  const offsets = Array.from(
    { length: Math.abs(toOffset - fromOffset) + 1 },
    (_, index) => start + index,
  );
  return offsets.filter((offset) => lesson[field].text[offset] !== '\n');
}

async function openLesson(app: AppDriver, fontScale = 1) {
  await app.launchFresh();
  await app.setDevState({ fontScale });
  await app.loadSample({ studiedCount: 50 });
  await app.tapButton(/^つぎへ/);
  await app.waitForArticle();
}

async function turnOnHighlighter(page: Page) {
  await page.getByRole('switch', { name: 'マーカー' }).tap();
  await expect(page.getByTestId(/^usage-run-0-/).locator('../..')).toHaveCSS(
    'touch-action',
    'pan-y',
  );
}

function expectHighlight(page: Page, field: LessonField, expectedOffsets: number[]) {
  return expect.poll(() => listHighlightedOffsets(page, field)).toEqual(expectedOffsets);
}

for (const fontScale of [1, 2]) {
  for (const { name, field, from, to } of DRAGS) {
    test(`a drag ${name} is exact at ${fontScale}× font size`, async ({ app, page }) => {
      const [fromOffset, toOffset] = [from, to].map((text) => lesson[field].text.indexOf(text));
      await openLesson(app, fontScale);
      await turnOnHighlighter(page);
      await scrollToCharacter(page, field, Math.min(fromOffset, toOffset), 'start');

      await traceCharacters(page, field, fromOffset, toOffset);

      await expectHighlight(page, field, listExpectedOffsets(field, fromOffset, toOffset));
    });
  }
}

test.describe('with the highlighter on', () => {
  test.beforeEach(async ({ app, page }) => {
    await openLesson(app);
    await turnOnHighlighter(page);
  });

  test('the highlight follows the finger before it lifts, and shrinks on the way back', async ({
    page,
  }) => {
    const pointer = await TouchPointer.create(page);
    const findCenter = (offset: number) => getCenter(getCharacter(page, 'explanation', offset));

    await pointer.trace(await findCenter(1), await findCenter(15));
    await expectHighlight(page, 'explanation', listExpectedOffsets('explanation', 1, 15));

    await pointer.moveTo(await findCenter(8));
    await expectHighlight(page, 'explanation', listExpectedOffsets('explanation', 1, 8));
  });

  test('a long press marks the character under the finger', async ({ page }) => {
    const pointer = await TouchPointer.create(page);
    await pointer.press(await getCenter(getCharacter(page, 'explanation', 8)));
    await page.waitForTimeout(LONG_PRESS_MS);
    await expectHighlight(page, 'explanation', [8]);
  });

  test('a vertical drag scrolls and marks nothing', async ({ page }) => {
    const pointer = await TouchPointer.create(page);
    await pointer.press({ x: 200, y: 600 });
    await pointer.moveTo({ x: 200, y: 300 }, 3);
    await pointer.lift();

    const article = page.getByTestId('lesson-article-complete');
    await expect.poll(() => article.evaluate((element) => element.scrollTop)).toBeGreaterThan(100);
    await expectHighlight(page, 'explanation', []);
  });

  test('a highlight is still there after a restart', async ({ app, page }) => {
    await traceCharacters(page, 'explanation', 7, 12);
    await app.waitForWrites();
    await app.restart();
    await app.tapButton(/^つぎへ/);
    await expectHighlight(page, 'explanation', [7, 8, 9, 10, 11, 12]);
  });

  test('a tap and a confirmation delete a highlight', async ({ app, page }) => {
    await traceCharacters(page, 'explanation', 7, 12);
    await getCharacter(page, 'explanation', 9).tap();
    await app.tapButton('消す');
    await expectHighlight(page, 'explanation', []);
  });
});

test('neither the toggle nor a highlight moves any character', async ({ app, page }) => {
  const listPositions = () =>
    page
      .getByTestId(/-character-/)
      .evaluateAll((characters) =>
        characters.map((character) => character.getBoundingClientRect()).map(({ x, y }) => [x, y]),
      );
  await openLesson(app);
  const positionsBefore = await listPositions();

  await turnOnHighlighter(page);
  await traceCharacters(page, 'explanation', 1, 40);

  await expectHighlight(page, 'explanation', listExpectedOffsets('explanation', 1, 40));
  expect(await listPositions()).toEqual(positionsBefore);
});

test('closing a confusable point returns to the same scroll position', async ({ app }) => {
  await openLesson(app);
  const row = app.getPointRow('eullaeyo');
  await row.scrollIntoViewIfNeeded();
  const boxBefore = await row.boundingBox();

  await row.tap();
  await app.tapButton('戻る');

  await expect.poll(() => row.boundingBox()).toEqual(boxBefore);
});
