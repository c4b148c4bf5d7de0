import type { DevApi } from './devApi';
import type { DevState } from './devState';
import { SAMPLES } from './sampleProgress';

export interface DevControl {
  group: 'Date' | 'Sample progress' | 'Faults' | 'Display';
  label: string;
  run: (api: DevApi) => void | Promise<void>;
  /** Present on controls that toggle. */
  isOn?: (state: DevState) => boolean;
  needsReload?: boolean;
}

function defineDateControl(label: string, getDayOffset: (current: number) => number): DevControl {
  return {
    group: 'Date',
    label,
    run: (api) => api.setState({ dayOffset: getDayOffset(api.getState().dayOffset) }),
  };
}

function defineSampleControl(label: string, name: keyof typeof SAMPLES): DevControl {
  return {
    group: 'Sample progress',
    label,
    run: (api) => api.writeSample(SAMPLES[name]),
    needsReload: true,
  };
}

function defineFaultControl(
  label: string,
  key: Extract<keyof DevState, `is${string}`>,
): DevControl {
  return {
    group: 'Faults',
    label,
    run: (api) => api.setState({ [key]: !api.getState()[key] }),
    isOn: (state) => state[key],
  };
}

export const DEV_CONTROLS: DevControl[] = [
  defineDateControl('Advance 1 day', (dayOffset) => dayOffset + 1),
  defineDateControl('Advance 3 days', (dayOffset) => dayOffset + 3),
  defineDateControl('Advance 7 days', (dayOffset) => dayOffset + 7),
  defineDateControl('Real date', () => 0),
  defineSampleControl('Three weeks in', 'threeWeeks'),
  defineSampleControl('One point before a quest', 'questAhead'),
  defineSampleControl('Beginner level finished', 'levelFinished'),
  defineSampleControl('Course finished', 'courseFinished'),
  defineSampleControl('Ten years', 'tenYears'),
  defineFaultControl('Deny notification permission', 'isPermissionDenied'),
  defineFaultControl('Fail audio', 'isAudioFailing'),
  defineFaultControl('Fail writes', 'isWriteFailing'),
  { ...defineFaultControl('Unreadable database', 'isDatabaseUnreadable'), needsReload: true },
  {
    group: 'Display',
    label: '200% font size',
    run: (api) => api.setState({ fontScale: api.getState().fontScale === 1 ? 2 : 1 }),
    isOn: (state) => state.fontScale === 2,
    needsReload: true,
  },
];
