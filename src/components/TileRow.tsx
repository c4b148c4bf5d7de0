import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { CARD_GAP, CARD_PADDING } from '@/constants/spacing';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface TileRowProps {
  icon: IconName;
  label: string;
  color?: ColorName;
  /** Shown at the right. */
  children?: ReactNode;
}

/** A card row with an icon tile and a label. */
export function TileRow({ icon, label, color, children }: TileRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <IconTile name={icon} color={color} />
      <Text preset="defaultBold" color={color} style={styles.label}>
        {label}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: CARD_GAP,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 6,
  },
  label: { flex: 1 },
});
