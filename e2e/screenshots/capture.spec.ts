import { test } from '../support/fixtures';
import { SCENARIOS } from '../support/scenarios';

const OUTPUT_DIRECTORY = 'build/screenshots';
/** Longer than the app's longest animation. */
const SETTLE_MS = 700;
const SAFE_AREA_INSETS = { top: 47, bottom: 34 };
const KEYBOARD_HEIGHT = 336;

const VARIANTS = {
  light: { colorScheme: 'light', viewport: { width: 390, height: 844 }, fontScale: 1 },
  dark: { colorScheme: 'dark', viewport: { width: 390, height: 844 }, fontScale: 1 },
  'large-text': { colorScheme: 'light', viewport: { width: 320, height: 568 }, fontScale: 2 },
} as const;

for (const [variantName, { colorScheme, viewport, fontScale }] of Object.entries(VARIANTS)) {
  test.describe(variantName, () => {
    test.use({ colorScheme, viewport });

    for (const [scenarioName, runScenario] of Object.entries(SCENARIOS)) {
      test(scenarioName, async ({ app, page, context }) => {
        async function captureState(stateName: string): Promise<void> {
          await page.waitForTimeout(SETTLE_MS);
          await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${variantName}/${stateName}.png` });
        }

        const session = await context.newCDPSession(page);
        const insets = fontScale === 1 ? SAFE_AREA_INSETS : { top: 20 };
        await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
        await app.launchFresh();
        await app.setDevState({ fontScale });
        await app.launchFresh();

        await runScenario(app, async (stateName) => {
          await captureState(stateName);
          if (stateName !== 'solve-input' || fontScale !== 1) return;
          // A browser has no on-screen keyboard; a shorter window leaves the same space.
          await page.setViewportSize({ ...viewport, height: viewport.height - KEYBOARD_HEIGHT });
          await captureState('solve-input-above-keyboard');
          await page.setViewportSize(viewport);
        });
      });
    }
  });
}
