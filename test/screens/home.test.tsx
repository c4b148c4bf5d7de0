import { act, screen } from '@testing-library/react-native';

import { FakeDevice } from '../support/fakeDevice';
import {
  advanceDays,
  advanceTime,
  getRowName,
  launchApp,
  pressControl,
  renderApp,
  restartApp,
  selectOption,
} from '../support/screenDriver';

it('skips first launch after a restart', async () => {
  const device = await launchApp();
  await pressControl(/^上級/);
  await restartApp(device);
  expect(screen.getByRole('button', { name: /^つぎへ、No\.161/ })).toBeOnTheScreen();
});

it('switches the list, but not Next, when a level card is tapped', async () => {
  await launchApp({ studiedCount: 0 });
  await selectOption(/^中級/);
  expect(screen.getByRole('button', { name: getRowName('neunda') })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^つぎへ、No\.1 / })).toBeOnTheScreen();
});

it('offers the next level when the current one is finished', async () => {
  await launchApp({ studiedCount: 60 });
  expect(screen.getByText('初級クリア！ つぎは中級・No.61')).toBeOnTheScreen();
});

it('shows the finished state when every point is studied', async () => {
  await launchApp({ studiedCount: 200 });
  expect(screen.getByText('全200項目を学びました！')).toBeOnTheScreen();
});

describe('after midnight', () => {
  const SAMPLE = { studiedCount: 2, dayCount: 3 };
  const MINUTE_MS = 60_000;

  async function launchBeforeMidnight() {
    const device = await FakeDevice.create(SAMPLE, '2027-01-11T23:50:00+09:00');
    device.file.query("UPDATE point_progress SET next_review_at = '2027-01-12'");
    await renderApp(device);
    return device;
  }

  function expectNextDay() {
    expect(screen.getByText('今日 0分')).toBeOnTheScreen();
    expect(screen.getByText('3日連続')).toBeOnTheScreen();
    expect(screen.getByLabelText('復習、2件')).toBeOnTheScreen();
  }

  it('refreshes the badge, streak and minutes while the app stays open', async () => {
    await launchBeforeMidnight();
    await advanceTime(11 * MINUTE_MS);
    expectNextDay();
  });

  it('ends the streak on return after a whole day without study', async () => {
    await advanceDays(await launchBeforeMidnight(), 2);
    expect(screen.getByText('今日が1日目')).toBeOnTheScreen();
  });

  it('refreshes the badge, streak and minutes on return from the background', async () => {
    const device = await launchBeforeMidnight();
    act(() => device.setActive(false));
    jest.setSystemTime(new Date('2027-01-12T07:00:00+09:00'));
    act(() => device.setActive(true));
    expectNextDay();
  });
});
