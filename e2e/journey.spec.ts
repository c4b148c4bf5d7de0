import { expect, test } from './support/fixtures';
import { getCenter } from './support/touch';

test('a learner goes from first launch to a gold star, restarting before each review', async ({
  app,
}) => {
  await app.launchFresh();
  await app.tapButton(/^初級/);
  await app.tapButton(/^つぎへ/);
  await app.completeLesson();
  await app.tapButton('ホームへ');

  for (const dayOffset of [1, 4, 11]) {
    await app.waitForWrites();
    await app.setDevState({ dayOffset });
    await app.restart();
    await app.openTab('復習');
    await app.tapButton('順番に復習する');
    await app.answerQuestions(5);
    await app.tapButton('ホームへ');
  }

  await expect(app.getPointRow('ida').getByTestId('gold-star')).toBeVisible();
});

test('a full lesson, audio included, makes no request to another origin', async ({
  app,
  page,
  context,
  baseURL,
}) => {
  const origins = new Set<string>();
  context.on('request', (request) => origins.add(new URL(request.url()).origin));

  await app.launchFresh();
  await app.tapButton(/^初級/);
  await app.tapButton(/^つぎへ/);
  await app.tapButton('例文を聞く');
  const clipRequest = page.waitForRequest(/ida_e1.*\.mp3/);
  await app.tapButton(/^例文1を再生/);
  await clipRequest;
  await app.tapButton('問題を解く');
  await app.answerQuestions(5);

  expect([...origins]).toEqual([baseURL]);
});

test('a double tap on the button to Listen does not also press the button to Solve', async ({
  app,
  page,
}) => {
  await app.launchWithSample({ studiedCount: 0 });
  await app.openLesson('ida');
  const { x, y } = await getCenter(app.getButton('例文を聞く'));
  // Holds the app's timers, so that the two taps count as a double tap on a slow machine too.
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 60_000);

  await page.touchscreen.tap(x, y);
  await app.getButton('問題を解く').waitFor();
  await page.touchscreen.tap(x, y);
  await page.clock.runFor(1000);

  await expect(app.getButton('問題を解く')).toBeVisible();
});

test('the theme follows the system while the app is open', async ({ app, page }) => {
  await app.launchFresh();
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(page.getByText('どこから始めますか？')).toHaveCSS('color', 'rgb(238, 243, 255)');
});
