import AsyncStorage from '@react-native-async-storage/async-storage';

import type { FirstLaunchFlag } from './types';

const STORAGE_KEY = 'firstLaunchCompleted';

export const firstLaunchFlag: FirstLaunchFlag = {
  isCompleted: async () => (await AsyncStorage.getItem(STORAGE_KEY)) !== null,
  setCompleted: (isCompleted) =>
    isCompleted ? AsyncStorage.setItem(STORAGE_KEY, 'true') : AsyncStorage.removeItem(STORAGE_KEY),
};
