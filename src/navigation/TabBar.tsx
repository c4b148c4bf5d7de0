import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useCallback, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { DURATION_MS } from '@/constants/motion';
import { PAGE_MARGIN, RADIUS, TAB_BAR_HEIGHT } from '@/constants/spacing';
import { useDueReviews } from '@/hooks/useCourseProgress';
import { useTabInsets } from '@/hooks/useTabInsets';
import { createStylesHook, useTheme } from '@/hooks/useTheme';
import { useTimedValue } from '@/hooks/useTimedValue';

import { TabButton } from './TabButton';
import type { TabParamList } from './types';
import { useTabPreloading } from './useTabPreloading';

const BAR_PADDING = 6;

/** The floating bar, whose indicator slides to the selected tab. */
export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { windowWidth } = useTheme();
  const { barOffset } = useTabInsets();
  const dueCount = useDueReviews().length;
  const tabWidth = (windowWidth - 2 * (PAGE_MARGIN + BAR_PADDING)) / state.routes.length;
  const offset = useTimedValue(state.index * tabWidth, DURATION_MS.short);
  const indicatorStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  useTabPreloading(navigation);

  const selectTab = useCallback(
    (name: string) => {
      const target = navigation.getState().routes.find((route) => route.name === name)?.key;
      // `useScrollToTop` listens for this event.
      navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
      navigation.navigate(name);
    },
    [navigation],
  );

  return (
    <View role="tablist" style={[styles.bar, { bottom: barOffset }]}>
      <Animated.View style={[styles.indicator, { width: tabWidth }, indicatorStyle]} />
      {state.routes.map(({ key, name }, index) => (
        <TabButton
          key={key}
          name={name as keyof TabParamList}
          isSelected={index === state.index}
          badgeCount={name === 'Review' ? dueCount : 0}
          onSelect={selectTab}
        />
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: {
    position: 'absolute',
    left: PAGE_MARGIN,
    right: PAGE_MARGIN,
    height: TAB_BAR_HEIGHT,
    flexDirection: 'row',
    padding: BAR_PADDING,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
    boxShadow: `0 0 0 1px ${colors.border}, 0 8px 24px ${colors.shadowStrong}`,
  },
  indicator: {
    position: 'absolute',
    top: BAR_PADDING,
    bottom: BAR_PADDING,
    left: BAR_PADDING,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primary,
  },
}));
