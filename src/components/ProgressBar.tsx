import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { DURATION_MS } from '@/constants/motion';
import { createStylesHook, useTheme } from '@/hooks/useTheme';
import { useTimedValue } from '@/hooks/useTimedValue';

interface ProgressBarProps {
  /** From 0 to 1. The text beside the bar states the value for screen readers. */
  ratio: number;
  color?: string;
}

export function ProgressBar({ ratio, color }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const animatedRatio = useTimedValue(ratio, DURATION_MS.medium);
  const widthStyle = useAnimatedStyle(() => ({ width: `${animatedRatio.get() * 100}%` }));
  return (
    <View style={styles.track}>
      <Animated.View
        style={[styles.fill, { backgroundColor: color ?? colors.primary }, widthStyle]}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  track: { alignSelf: 'stretch', borderRadius: 3, backgroundColor: colors.border },
  fill: { height: 6, borderRadius: 3 },
}));
