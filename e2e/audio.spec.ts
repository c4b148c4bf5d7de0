import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';

/** Returns the `playing` and `ended` events so far, such as `playing ida_e1`. */
function listMediaEvents(page: Page): Promise<string[]> {
  return page.evaluate(() => window.mediaEvents);
}

test.beforeEach(async ({ app, page }) => {
  await page.addInitScript(() => {
    window.mediaEvents = [];
    window.Audio = class extends Audio {
      constructor(source) {
        super(source);
        const name = source?.match(/(\w+)\.\w+\.mp3/)?.[1];
        for (const type of ['playing', 'ended']) {
          this.addEventListener(type, () => window.mediaEvents.push(`${type} ${name}`));
        }
      }
    };
  });
  await app.launchWithSample({ studiedCount: 0 });
});

test('a bundled clip plays to its end', async ({ app, page }) => {
  await app.tapButton(/^つぎへ/);
  await app.tapButton('例文を聞く');
  await app.tapButton(/^例文1を再生/);

  await expect.poll(() => listMediaEvents(page)).toEqual(['playing ida_e1', 'ended ida_e1']);
});

test('the music pauses for a clip and resumes after it', async ({ app, page }) => {
  await app.openTab('設定');
  await app.tapOption('朝の庭');
  await expect.poll(() => listMediaEvents(page)).toEqual(['playing morning_garden']);
  await app.openTab('ホーム');
  await app.tapButton(/^つぎへ/);
  await app.tapButton('例文を聞く');
  await app.tapButton(/^例文1を再生/);

  await expect
    .poll(async () => (await listMediaEvents(page)).filter((event) => event.startsWith('playing')))
    .toEqual(['playing morning_garden', 'playing ida_e1', 'playing morning_garden']);
});
