import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 300;

/**
 * Covers its parent briefly after mounting, so that the second half of a double tap cannot press
 * a control that has just appeared under the finger. Change its `key` to block again.
 */
export function DoubleTapGuard(): ReactElement | null {
  const [isBlocking, setIsBlocking] = useState(true);
  useEffect(() => {
    const timeoutId = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, []);
  return isBlocking ? (
    <View testID="double-tap-guard" collapsable={false} style={StyleSheet.absoluteFill} />
  ) : null;
}
