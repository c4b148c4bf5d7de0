import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { CARD_GAP, PAGE_MARGIN, RADIUS } from '@/constants/spacing';
import { createStylesHook } from '@/hooks/useTheme';

import { Icon } from './Icon';
import { Text } from './Text';

interface ToastCardProps {
  message: string | undefined;
  isError: boolean;
}

function ToastCard({ message, isError }: ToastCardProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <Icon name={isError ? 'alert-circle' : 'checkmark-circle'} color="surface" size={24} />
      <Text color="surface" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  error: ({ text1, isVisible }) => isVisible && <ToastCard message={text1} isError />,
  success: ({ text1, isVisible }) => isVisible && <ToastCard message={text1} isError={false} />,
};

export function ToastHost(): ReactElement {
  const { top } = useSafeAreaInsets();
  const animationConfig = useReducedMotion()
    ? ({ type: 'timing', duration: 0 } as const)
    : undefined;
  return <Toast config={TOAST_CONFIG} topOffset={top + 8} animationConfig={animationConfig} />;
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: CARD_GAP,
    marginHorizontal: PAGE_MARGIN,
    padding: CARD_GAP,
    borderRadius: RADIUS.button,
    backgroundColor: colors.text,
    boxShadow: `0 8px 24px ${colors.shadowStrong}`,
  },
  message: { flex: 1 },
}));
