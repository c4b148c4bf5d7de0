import { POINTS, QUESTS } from '@/content/course';
import { getQuestIdForOrder, getQuestOrderRange } from '@/domain/quest';

import { expect, test } from './support/fixtures';
import {
  listClippedTexts,
  listKinsokuViolations,
  listSplitKoreanWords,
} from './support/layoutAudit';

const MARKUP = /\*|__|##|\||^> |^- /m;

test.use({ viewport: { width: 320, height: 568 } });

for (const { id: questId } of QUESTS) {
  const { firstOrder, lastOrder } = getQuestOrderRange(questId);

  test(`Read is well typeset at 320 dp for points ${firstOrder} to ${lastOrder}`, async ({
    app,
    page,
  }) => {
    await app.launchWithSample({ studiedCount: POINTS.length });

    for (const { id } of POINTS.filter(({ order }) => getQuestIdForOrder(order) === questId)) {
      await app.openLesson(id);
      const runTexts = await page.getByTestId(/-run-/).allTextContents();
      expect(runTexts).toContain('作り方');
      expect
        .soft(
          runTexts.filter((text) => MARKUP.test(text)),
          `markup in ${id}`,
        )
        .toEqual([]);
      expect.soft(await listClippedTexts(page), `clipped text in ${id}`).toEqual([]);
      expect.soft(await listSplitKoreanWords(page), `split words in ${id}`).toEqual([]);
      expect.soft(await listKinsokuViolations(page), `line starts in ${id}`).toEqual([]);
      await app.tapButton('閉じる');
    }
  });
}
