import { POINTS } from '@/content/course';

import { launchStores } from '../../test/support/storeDriver';
import { getUserState, relaunchStores } from '../../test/support/storeInspection';

const pointId = POINTS[0].id;

it('keeps the weak star of an unstudied point across a relaunch', async () => {
  const { device, progressStore } = await launchStores();
  progressStore.getState().toggleWeak(pointId);
  const { progressByPointId } = getUserState(await relaunchStores(device));
  expect(progressByPointId[pointId]).toMatchObject({ weak: true, studiedAt: null });
});

it('removes the weak star without changing the schedule', async () => {
  const stores = await launchStores({ studiedCount: 1, weakOrders: [1] });
  const previous = getUserState(stores).progressByPointId[pointId];
  stores.progressStore.getState().toggleWeak(pointId);
  expect(getUserState(stores).progressByPointId[pointId]).toEqual({ ...previous, weak: false });
});
