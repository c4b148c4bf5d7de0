import { screen } from '@testing-library/react-native';

import * as course from '@/content/course';

import { FakeDevice } from '../support/fakeDevice';
import { completeNextLesson, launchApp, pressControl, renderApp } from '../support/screenDriver';

afterEach(() => jest.restoreAllMocks());

it('opens the database on retry after it could not be opened', async () => {
  const device = await FakeDevice.create({ studiedCount: 3 });
  jest.spyOn(device.services, 'openDatabase').mockRejectedValueOnce(new Error('SQLITE_CANTOPEN'));
  await renderApp(device);
  expect(screen.getByText('記録を読み込めませんでした')).toBeOnTheScreen();

  await pressControl('もう一度試す');
  expect(screen.getByRole('button', { name: /^つぎへ、No\.4 / })).toBeOnTheScreen();
});

it('asks for an update when the database is newer', async () => {
  const device = await FakeDevice.create({ studiedCount: 3 });
  device.file.query('PRAGMA user_version = 99');
  await renderApp(device);
  expect(screen.getByText('アプリの更新が必要です')).toBeOnTheScreen();
});

it('finishes a lesson with a toast while every write fails', async () => {
  const device = await launchApp({ studiedCount: 0 });
  device.shouldFailWrite = () => true;
  await completeNextLesson();
  expect(screen.getByText(/記録を保存できませんでした/)).toBeOnTheScreen();
  expect(screen.getByText(/つぎの復習は明日/)).toBeOnTheScreen();
});

it('returns to Home from the recovery screen after a render error', async () => {
  await launchApp({ studiedCount: 3 });
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(course, 'loadLesson').mockImplementation(() => {
    throw new Error('Broken lesson');
  });
  await pressControl(/^つぎへ/);
  expect(screen.getByText('画面を表示できませんでした')).toBeOnTheScreen();

  await pressControl('もう一度試す');
  expect(screen.getByRole('button', { name: /^つぎへ、No\.4 / })).toBeOnTheScreen();
});
