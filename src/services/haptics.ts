import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';

import type { Haptics } from './types';

export const deviceHaptics: Haptics = {
  signalGrade(isCorrect) {
    impactAsync(isCorrect ? ImpactFeedbackStyle.Light : ImpactFeedbackStyle.Medium).catch(
      console.warn,
    );
  },
};
