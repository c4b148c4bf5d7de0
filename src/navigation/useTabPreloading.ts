import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { startTransition, useEffect } from 'react';

import type { TabParamList } from './types';

const LATER_TABS: (keyof TabParamList)[] = ['Review', 'Weak', 'Records', 'Settings'];
const PRELOAD_INTERVAL_MS = 250;

/** Mounts the other tabs one by one after Home, so that a first visit is as fast as a later one. */
export function useTabPreloading(navigation: BottomTabBarProps['navigation']): void {
  useEffect(() => {
    const timeoutIds = LATER_TABS.map((name, index) =>
      setTimeout(
        () => startTransition(() => navigation.preload(name)),
        (index + 1) * PRELOAD_INTERVAL_MS,
      ),
    );
    return () => timeoutIds.forEach(clearTimeout);
  }, [navigation]);
}
