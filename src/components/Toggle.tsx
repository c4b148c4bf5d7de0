import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { DURATION_MS } from '@/constants/motion';
import { RADIUS } from '@/constants/spacing';
import { createStylesHook } from '@/hooks/useTheme';
import { useTimedValue } from '@/hooks/useTimedValue';

const THUMB_TRAVEL = 20;

/** Draws the state of a row that is itself the switch, and so gives a 44 dp target. */
export function Toggle({ isOn }: { isOn: boolean }): ReactElement {
  const styles = useStyles();
  const offset = useTimedValue(isOn ? THUMB_TRAVEL : 0, DURATION_MS.short);
  const thumbStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  return (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  track: { width: 50, padding: 2, borderRadius: RADIUS.pill, backgroundColor: colors.border },
  activeTrack: { backgroundColor: colors.primary },
  thumb: {
    width: 26,
    height: 26,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.onPrimary,
    boxShadow: `0 1px 4px ${colors.shadowStrong}`,
  },
}));
