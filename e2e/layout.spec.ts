import { expect, test } from './support/fixtures';
import { listClippedTexts, listInadequateControls } from './support/layoutAudit';
import { SCENARIOS } from './support/scenarios';

test.use({ viewport: { width: 320, height: 568 }, contextOptions: { reducedMotion: 'reduce' } });

const SETTLE_MS = 400;

for (const fontScale of [1, 2]) {
  for (const [scenarioName, runScenario] of Object.entries(SCENARIOS)) {
    test(`${scenarioName}: at 320×568 and ${fontScale}× font size, text fits and controls are usable`, async ({
      app,
      page,
    }) => {
      await app.launchFresh();
      await app.setDevState({ fontScale });
      await app.launchFresh();

      await runScenario(app, async (stateName) => {
        await page.waitForTimeout(SETTLE_MS);
        expect.soft(await listClippedTexts(page), `clipped text in ${stateName}`).toEqual([]);
        expect.soft(await listInadequateControls(page), `controls in ${stateName}`).toEqual([]);
      });
    });
  }
}

test('the feedback sheet leaves the graded choice in view', async ({ app, page }) => {
  await app.launchWithSample({ studiedCount: 50 });
  await app.tapButton(/^つぎへ/);
  await app.goToSolve();

  await app.tapControl(page.getByTestId('choice').last());

  await expect(page.getByTestId('feedback-sheet')).toBeVisible();
  await expect(page.getByTestId('choice').last()).toBeInViewport({ ratio: 0.99 });
});

test('the answer field and its button stay in view when a keyboard takes 260 dp', async ({
  app,
  page,
}) => {
  await app.launchWithSample({ studiedCount: 50 });
  await app.tapButton(/^つぎへ/);
  await app.goToSolve();
  await app.tapOption('入力');

  await page.setViewportSize({ width: 320, height: 568 - 260 });

  await expect(page.getByRole('textbox')).toBeInViewport({ ratio: 0.99 });
  await expect(app.getButton('答え合わせ')).toBeInViewport({ ratio: 0.99 });
});
