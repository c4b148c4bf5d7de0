import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { PALETTES } from '@/constants/colors';

import {
  advanceTime,
  completeNextLesson,
  goToSolve,
  launchApp,
  openTab,
  pressControl,
  restartApp,
  selectOption,
} from '../support/screenDriver';

async function launchSettings(studiedCount = 0) {
  const device = await launchApp({ studiedCount });
  await openTab('設定');
  return device;
}

function toggleReminder() {
  return pressControl('毎日お知らせする', 'switch');
}

async function pickTime(time: Date) {
  if (Platform.OS === 'android') {
    jest
      .spyOn(DateTimePickerAndroid, 'open')
      .mockImplementation(({ onValueChange }) => onValueChange({}, time));
    await pressControl('時刻 20:00');
  } else {
    fireEvent(screen.getByLabelText('時刻'), 'valueChange', {}, time);
    await advanceTime();
  }
}

describe('intervals', () => {
  it('schedules the next lesson with the saved first interval', async () => {
    await launchSettings();
    await pressControl('1回目の間隔を長くする');
    await pressControl('保存');
    await openTab('ホーム');
    await completeNextLesson();
    expect(screen.getByText('つぎの復習は1月13日（水）です')).toBeOnTheScreen();
  });

  it('cannot step below one day', async () => {
    await launchSettings();
    expect(screen.getByRole('button', { name: '1回目の間隔を短くする' })).toBeDisabled();
  });

  it('restores 1/3/7', async () => {
    const device = await launchSettings();
    await pressControl('3回目の間隔を長くする');
    await pressControl('保存');
    expect(device.file.query('SELECT intervals FROM settings')).toEqual([{ intervals: '[1,3,8]' }]);

    await pressControl('初期値に戻す');
    expect(device.file.query('SELECT intervals FROM settings')).toEqual([{ intervals: '[1,3,7]' }]);
  });
});

describe('reminder', () => {
  it('leaves one notification at the time chosen in the system picker', async () => {
    const device = await launchSettings();
    await toggleReminder();
    await pickTime(new Date(2027, 0, 11, 7, 5));
    expect([...device.reminder.scheduledTimes.values()]).toEqual(['07:05']);
  });

  it('links to the system settings after a denial', async () => {
    const device = await launchSettings();
    device.isPermissionDenied = true;
    await toggleReminder();
    await pressControl('端末の設定を開く');
    expect(device.services.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it('removes the note on return with the permission granted', async () => {
    const device = await launchSettings();
    device.isPermissionDenied = true;
    await toggleReminder();
    device.isPermissionDenied = false;
    act(() => device.setActive(true));
    await advanceTime();
    expect(screen.queryByText(/通知が許可されていません/)).toBeNull();
  });

  it('reverts the toggle with a toast when scheduling throws', async () => {
    const device = await launchSettings();
    jest.spyOn(device.reminder, 'schedule').mockRejectedValue(new Error('Scheduling error'));
    await toggleReminder();
    expect(screen.getByRole('switch')).not.toBeChecked();
    expect(screen.getByText(/リマインダーを設定できませんでした/)).toBeOnTheScreen();
  });
});

it('plays the selected track at the selected volume', async () => {
  const device = await launchSettings();
  await selectOption('夜の漢江');
  fireEvent(screen.getByLabelText('BGMの音量'), 'valueChange', 0.8);
  expect(device.services.musicPlayer.play).toHaveBeenLastCalledWith(3, 0.8);
});

it('never applies the light theme at a launch with dark selected', async () => {
  const device = await launchSettings();
  await selectOption('ダーク');
  const applyTheme = jest.mocked(device.services.display.applyTheme).mockClear();
  await restartApp(device);
  expect(applyTheme.mock.calls).toEqual([['dark', PALETTES.dark.background]]);
});

it('starts questions in the default practice mode', async () => {
  await launchSettings();
  await selectOption('入力');
  await openTab('ホーム');
  await pressControl(/^つぎへ/);
  await goToSolve();
  expect(screen.getByLabelText('答え')).toBeOnTheScreen();
});

it('moves Next to the selected level', async () => {
  await launchSettings();
  await selectOption('上級');
  await openTab('ホーム');
  expect(screen.getByRole('button', { name: /^つぎへ、No\.161/ })).toBeOnTheScreen();
});

it('keeps the progress when the reset is cancelled', async () => {
  const device = await launchSettings(3);
  await pressControl('すべての記録をリセット');
  await pressControl('キャンセル');
  expect(device.file.query('SELECT * FROM point_progress')).toHaveLength(3);
});

it('starts over from first launch after a reset', async () => {
  await launchSettings(3);
  await pressControl('すべての記録をリセット');
  await pressControl('リセットする');
  await pressControl(/^初級/);
  expect(screen.getByRole('radio', { name: /60項目中0項目を学習/ })).toBeOnTheScreen();
});

it.each([/合成音声です/, /AIが書き.*先生による確認はまだ/])(
  'discloses %s in About',
  async (statement) => {
    await launchSettings();
    await pressControl('まめ韓について');
    expect(screen.getByLabelText(statement)).toBeOnTheScreen();
  },
);
