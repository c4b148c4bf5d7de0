import { createServices } from '@/createServices';
import type { Services } from '@/services/types';
import { addDays } from 'date-fns/addDays';
import { Platform } from 'react-native';

import { devState } from './devState';
import { BrowserTimePicker } from './standIns/BrowserTimePicker';
import { createFakeReminder } from './standIns/fakeReminder';
import { addWriteFaults } from './standIns/faultyDatabase';

const getState = devState.getState;

/** Replaces the services that a browser lacks. */
function addBrowserStandIns(services: Services): Services {
  return {
    ...services,
    reminder: createFakeReminder(() => false),
    TimePicker: BrowserTimePicker,
    display: {
      ...services.display,
      applyTheme(_theme, backgroundColor) {
        document.body.style.backgroundColor = backgroundColor;
      },
    },
    openSystemSettings: async () => window.alert('On a phone, this opens the system settings.'),
  };
}

/** Makes `services` obey the dev controls. */
function addDevControls(services: Services): Services {
  const { clock, clipPlayer, display, lifecycle, reminder } = services;
  return {
    ...services,
    clock: { ...clock, getNow: () => addDays(clock.getNow(), getState().dayOffset) },
    display: { ...display, getFontScale: () => display.getFontScale() * getState().fontScale },
    lifecycle: {
      ...lifecycle,
      // A changed control reaches the app as a return from the system settings would.
      subscribe(listener) {
        const unsubscribers = [
          lifecycle.subscribe(listener),
          devState.subscribe(() => listener(true)),
        ];
        return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
      },
    },
    clipPlayer: {
      ...clipPlayer,
      play: (clipId, rate) => clipPlayer.play(getState().isAudioFailing ? 'missing' : clipId, rate),
    },
    reminder: {
      ...reminder,
      schedule: async (time) =>
        getState().isPermissionDenied ? 'denied' : reminder.schedule(time),
      getPermissionStatus: async () =>
        getState().isPermissionDenied ? 'denied' : reminder.getPermissionStatus(),
    },
    async openDatabase() {
      if (getState().isDatabaseUnreadable) throw new Error('SQLITE_NOTADB: file is not a database');
      return addWriteFaults(await services.openDatabase(), () => getState().isWriteFailing);
    },
  };
}

export function createDevServices(): Services {
  const services = createServices();
  return addDevControls(Platform.OS === 'web' ? addBrowserStandIns(services) : services);
}
