import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DURATION_MS } from '@/constants/motion';
import { CARD_GAP, RADIUS } from '@/constants/spacing';
import { createStylesHook, useTheme } from '@/hooks/useTheme';

import { Button, type ButtonProps } from './Button';
import { DoubleTapGuard } from './DoubleTapGuard';
import { Text } from './Text';

interface DialogProps {
  title: string;
  message?: string;
  children?: ReactNode;
  confirmAction?: ButtonProps;
  dismissLabel: string;
  onDismiss: () => void;
}

/**
 * Shown for as long as it is mounted. The only user of react-native-modal, which calls an API
 * that React Native 0.87 removes.
 */
export function Dialog(props: DialogProps): ReactElement {
  const { title, message, children, confirmAction, dismissLabel, onDismiss } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  // react-native-modal treats a duration of 0 as "use the default".
  const durationMs = useReducedMotion() ? 1 : DURATION_MS.short;
  return (
    <Modal
      isVisible
      statusBarTranslucent
      animationIn="fadeIn"
      animationInTiming={durationMs}
      backdropTransitionInTiming={durationMs}
      backdropColor={colors.backdrop}
      backdropOpacity={0.55}
      onBackdropPress={onDismiss}
      onBackButtonPress={onDismiss}
      style={[styles.modal, { paddingTop: top + CARD_GAP, paddingBottom: bottom + CARD_GAP }]}
    >
      <View accessibilityViewIsModal onAccessibilityEscape={onDismiss} style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.content}>
          <Text role="heading" preset="example" isCentered>
            {title}
          </Text>
          {message !== undefined && (
            <Text color="textSecondary" isCentered>
              {message}
            </Text>
          )}
          {children}
          <View style={styles.actions}>
            {confirmAction && <Button {...confirmAction} />}
            <Button variant="secondary" label={dismissLabel} onPress={onDismiss} />
          </View>
        </ScrollView>
      </View>
      <DoubleTapGuard />
    </Modal>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  modal: { margin: 0, paddingHorizontal: 24 },
  dialog: { flexShrink: 1, borderRadius: RADIUS.sheet, backgroundColor: colors.surface },
  content: { gap: CARD_GAP, padding: 20, paddingTop: 28 },
  actions: { gap: 8, marginTop: 8 },
}));
