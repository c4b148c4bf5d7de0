import type { ReactElement, Ref } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

import { MIN_TOUCH_SIZE } from '@/constants/spacing';

/** iOS has no trait for `tab`, so VoiceOver would not announce one as a control. */
export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  label: string;
  ref?: Ref<View>;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a label, a role, a 44 dp target and a pressed look. */
export function Touchable({ label, style, ...props }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.7 },
});
