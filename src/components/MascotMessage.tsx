import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CARD_GAP } from '@/constants/spacing';

import { Mascot } from './art/Art';
import type { MascotPose } from './art/mascotSvg';
import { Button, type ButtonProps } from './Button';
import { Text } from './Text';

interface MascotMessageProps {
  pose: MascotPose;
  title: string;
  message?: string;
  action?: ButtonProps;
  children?: ReactNode;
}

/** An empty or error state, centered in the available space. */
export function MascotMessage(props: MascotMessageProps): ReactElement {
  const { pose, title, message, action, children } = props;
  return (
    <View style={styles.container}>
      <Mascot pose={pose} size={184} />
      <Text role="heading" preset="example" isCentered>
        {title}
      </Text>
      {message !== undefined && (
        <Text color="textSecondary" isCentered>
          {message}
        </Text>
      )}
      {children}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: CARD_GAP,
    paddingHorizontal: 12,
    paddingBottom: 24,
  },
  action: { minWidth: 200, maxWidth: '100%', marginTop: CARD_GAP },
});
