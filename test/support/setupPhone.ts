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

// The preset's components have no layout.
for (const Component of [Text, View]) Component.prototype.getBoundingClientRect = measureOnGrid;
