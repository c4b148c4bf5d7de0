import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import type { ColorName } from '@/constants/colors';
import { DURATION_MS } from '@/constants/motion';
import { RADIUS } from '@/constants/spacing';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'surfaceMuted', foreground: 'primaryText' },
  destructive: { background: 'badge', foreground: 'onPrimary' },
  disabled: { background: 'border', foreground: 'textSecondary' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: Exclude<keyof typeof VARIANTS, 'disabled'>;
  leadingIcon?: IconName;
  trailingIcon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  leadingIcon,
  trailingIcon,
  isCompact = false,
  isDisabled = false,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = VARIANTS[isDisabled ? 'disabled' : variant];
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function animateScale(value: number): void {
    scale.set(withTiming(value, { duration: DURATION_MS.short }));
  }

  return (
    <Animated.View style={[style, scaleStyle]}>
      <Touchable
        label={label}
        disabled={isDisabled}
        onPress={onPress}
        onPressIn={() => animateScale(0.97)}
        onPressOut={() => animateScale(1)}
        style={[styles.button, !isCompact && styles.tall, { backgroundColor: colors[background] }]}
      >
        {leadingIcon && <Icon name={leadingIcon} color={foreground} />}
        <Text preset={isCompact ? 'defaultBold' : 'title'} color={foreground} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} color={foreground} />}
      </Touchable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: RADIUS.button,
  },
  tall: { minHeight: 54 },
  label: { flexShrink: 1, textAlign: 'center' },
});
