import { useEffect } from 'react';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

/** Returns a shared value that starts at `initialValue` and animates to each new `targetValue`. */
export function useTimedValue(
  targetValue: number,
  durationMs: number,
  initialValue = targetValue,
): SharedValue<number> {
  const value = useSharedValue(initialValue);
  useEffect(() => {
    if (value.get() !== targetValue) value.set(withTiming(targetValue, { duration: durationMs }));
  }, [value, targetValue, durationMs]);
  return value;
}
