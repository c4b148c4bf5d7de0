import type { ReactElement, ReactNode } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { DURATION_MS } from '@/constants/motion';
import { useTimedValue } from '@/hooks/useTimedValue';

const AMPLITUDE = 6;
const CYCLE_COUNT = 2;

/** Shakes `children` once each time `shakeCount` increases. */
export function Shake({
  shakeCount,
  children,
}: {
  shakeCount: number;
  children: ReactNode;
}): ReactElement {
  const phase = useTimedValue(shakeCount, DURATION_MS.long);
  const shakeStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: AMPLITUDE * Math.sin(phase.get() * CYCLE_COUNT * 2 * Math.PI) }],
  }));
  return <Animated.View style={shakeStyle}>{children}</Animated.View>;
}
