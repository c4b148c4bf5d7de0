import type { ReactElement, ReactNode } from 'react';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { DURATION_MS } from '@/constants/motion';
import { useTimedValue } from '@/hooks/useTimedValue';

interface PopInProps {
  /** Read on mount only. */
  isEnabled?: boolean;
  children: ReactNode;
}

/** Grows `children` from their bottom edge, with a slight overshoot. */
export function PopIn({ isEnabled = true, children }: PopInProps): ReactElement {
  const progress = useTimedValue(1, DURATION_MS.long, isEnabled ? 0 : 1);
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: interpolate(progress.get(), [0, 0.7, 1], [0.4, 1.1, 1]) }],
  }));
  return (
    <Animated.View style={[{ transformOrigin: 'bottom' }, scaleStyle]}>{children}</Animated.View>
  );
}
