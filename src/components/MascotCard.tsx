import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CARD_GAP } from '@/constants/spacing';
import { createStylesHook } from '@/hooks/useTheme';

import { Mascot } from './art/Art';
import type { MascotPose } from './art/mascotSvg';
import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import { EmphasizedText } from './EmphasizedText';
import { Text } from './Text';

interface MascotCardProps {
  pose: MascotPose;
  title: string;
  message: string;
  action: ButtonProps;
}

/** The card that opens a tab: the mascot, a headline and the tab's main action. */
export function MascotCard({ pose, title, message, action }: MascotCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Mascot pose={pose} size={76} />
        <View style={styles.texts}>
          <EmphasizedText preset="title">{title}</EmphasizedText>
          <Text preset="secondary" color="textSecondary">
            {message}
          </Text>
        </View>
      </View>
      <Button {...action} />
    </Card>
  );
}

const useStyles = createStylesHook(({ isLargeText }) => ({
  card: { gap: CARD_GAP },
  row: { flexDirection: isLargeText ? 'column' : 'row', alignItems: 'center', gap: CARD_GAP },
  texts: { flexShrink: 1, gap: 2 },
}));
