import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';

import type { Haptics } from './types';

export const deviceHaptics: Haptics = {
  signalGrade() {
    impactAsync(ImpactFeedbackStyle.Light).catch(console.warn);
  },
};
