import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 300;

/**
 * Covers its parent briefly after mounting, so that the second half of a double tap cannot press
 * a control that has just appeared under the finger. Change its `key` to raise it again.
 */
export function TapShield(): ReactElement | null {
  const [isRaised, setIsRaised] = useState(true);
  useEffect(() => {
    const timeoutId = setTimeout(() => setIsRaised(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, []);
  return isRaised ? (
    <View testID="tap-shield" collapsable={false} style={StyleSheet.absoluteFill} />
  ) : null;
}
