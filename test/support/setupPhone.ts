import { Text, View } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

import { measureOnGrid } from './gridLayout';

setUpTests();

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-audio', () => jest.requireActual('./fakeExpoAudio'));

// jest-expo has no mock for the Android pickers' native modules.
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual('react-native/Libraries/TurboModule/TurboModuleRegistry');
  return {
    ...registry,
    getEnforcing: (name: string) =>
      /^RNC\w+Picker$/.test(name) ? {} : registry.getEnforcing(name),
  };
});

// FlashList sizes its window from measurements: a 390 × 844 viewport and 64 dp rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 64 }),
}));

// The preset's components have no layout.
for (const Component of [Text, View]) Component.prototype.getBoundingClientRect = measureOnGrid;
