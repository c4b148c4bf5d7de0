import { launchStores } from '../../test/support/storeDriver';
import { flushPromises, readRows } from '../../test/support/storeInspection';

it('refreshes today on resuming at 07:00 after entering the background at 23:50', async () => {
  const { device, progressStore } = await launchStores(undefined, '2027-01-11T23:50:00+09:00');
  device.setActive(false);
  jest.setSystemTime(new Date('2027-01-12T07:00:00+09:00'));
  device.setActive(true);
  expect(progressStore.getState().today).toBe('2027-01-12');
});

it('refreshes today when the app stays open across midnight', async () => {
  const { progressStore } = await launchStores(undefined, '2027-01-11T23:59:00+09:00');
  jest.advanceTimersByTime(70_000);
  expect(progressStore.getState().today).toBe('2027-01-12');
});

it('does not notify subscribers while the date is unchanged', async () => {
  const { progressStore } = await launchStores();
  const listener = jest.fn();
  progressStore.subscribe(listener);
  jest.advanceTimersByTime(60_000);
  expect(listener).not.toHaveBeenCalled();
});

it('retries failed writes on entering the background', async () => {
  const { device, progressStore } = await launchStores();
  device.shouldFailWrite = () => true;
  progressStore.getState().toggleWeak('ida');
  await flushPromises();
  device.shouldFailWrite = () => false;
  device.setActive(false);
  expect(await readRows(device, 'point_progress')).toMatchObject([{ point_id: 'ida', weak: 1 }]);
});
