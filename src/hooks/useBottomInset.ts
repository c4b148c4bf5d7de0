import { useSafeAreaInsets } from 'react-native-safe-area-context';

const MIN_BOTTOM_INSET = 12;

/** Returns the space to keep below a bottom bar, on phones with and without a home indicator. */
export function useBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom, MIN_BOTTOM_INSET);
}
