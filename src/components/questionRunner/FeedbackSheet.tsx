import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, ScrollView, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { ColorName } from '@/constants/colors';
import { DURATION_MS } from '@/constants/motion';
import { CARD_GAP, PAGE_MARGIN, RADIUS } from '@/constants/spacing';
import { useBottomInset } from '@/hooks/useBottomInset';
import { createStylesHook, useTheme } from '@/hooks/useTheme';
import { useTimedValue } from '@/hooks/useTimedValue';

import { Mascot } from '../art/Art';
import type { MascotPose } from '../art/mascotSvg';
import { CourseText } from '../CourseText';
import { Text } from '../Text';

const SLIDE_DISTANCE = 48;

interface FeedbackSheetProps {
  pose: MascotPose;
  title: string;
  titleColor: ColorName;
  message?: string;
  /** Shown at the right of the title. */
  accessory?: ReactNode;
  /** Stays visible when `children` scroll. */
  actions: ReactNode;
  children?: ReactNode;
}

/** Takes its height from the question's scroll view instead of covering it. */
export function FeedbackSheet(props: FeedbackSheetProps): ReactElement {
  const { pose, title, titleColor, message, accessory, actions, children } = props;
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const paddingBottom = useBottomInset();
  const offset = useTimedValue(0, DURATION_MS.medium, SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title} ${message ?? ''}`.trim());
  }, [title, message]);

  return (
    <Animated.View testID="feedback-sheet" style={[styles.sheet, { paddingBottom }, slideStyle]}>
      <ScrollView style={styles.scroll} contentContainerStyle={styles.content}>
        <View style={styles.header}>
          {!isLargeText && <Mascot pose={pose} size={64} />}
          <View style={styles.titles}>
            <Text role="heading" preset="question" color={titleColor}>
              {title}
            </Text>
            {message !== undefined && <CourseText text={message} />}
          </View>
          {accessory}
        </View>
        {children}
      </ScrollView>
      <View style={styles.actions}>{actions}</View>
    </Animated.View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  sheet: {
    maxHeight: '60%',
    paddingTop: CARD_GAP,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
    boxShadow: `0 -4px 24px ${colors.shadowStrong}`,
  },
  scroll: { flexGrow: 0 },
  content: { paddingHorizontal: 20 },
  header: { flexDirection: 'row', alignItems: 'center', gap: CARD_GAP, paddingBottom: 8 },
  titles: { flex: 1 },
  actions: { gap: 8, paddingHorizontal: PAGE_MARGIN, paddingTop: 4 },
}));
