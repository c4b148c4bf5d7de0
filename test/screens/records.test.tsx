import { screen } from '@testing-library/react-native';

import { launchApp, openTab, pressControl } from '../support/screenDriver';

/** The sample's days last 8, 10.5 and 13 minutes, counting back from today, 11 January. */
async function launchRecords(dayCount: number) {
  await launchApp({ studiedCount: 0, dayCount });
  await openTab('記録');
}

it('invites the learner to the first lesson on day one', async () => {
  await launchRecords(0);
  await pressControl('最初のレッスンへ');
  expect(screen.getByText(/^No\.1・/)).toBeOnTheScreen();
});

it.each(['連続学習 3日', '最長記録 3日', '合計 32分'])('shows %s', async (expectedLabel) => {
  await launchRecords(3);
  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});

it('shows the minutes and points of a tapped day', async () => {
  await launchRecords(3);
  await pressControl('9日、学習した日');
  expect(screen.getByText('13分・1項目')).toBeOnTheScreen();
});

it('marks the studied days of the previous month', async () => {
  await launchRecords(13);
  await pressControl('前の月');
  expect(screen.getAllByLabelText(/学習した日/).map((day) => day.props.accessibilityLabel)).toEqual(
    ['30日、学習した日', '31日、学習した日'],
  );
});

it('cannot move past the current month', async () => {
  await launchRecords(3);
  expect(screen.getByRole('button', { name: 'つぎの月' })).toBeDisabled();
});

it('selects the first day of an earlier month', async () => {
  await launchRecords(3);
  await pressControl('前の月');
  expect(screen.getByText('12月1日（火）')).toBeOnTheScreen();
});

it('selects today on a return to the current month', async () => {
  await launchRecords(3);
  await pressControl('前の月');
  await pressControl('つぎの月');
  expect(screen.getByText('1月11日（月）')).toBeOnTheScreen();
});
