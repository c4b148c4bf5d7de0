import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { CARD_GAP, CARD_PADDING } from '@/constants/spacing';

import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps {
  label: string;
  title: string;
  subtitle: ReactNode;
  leading: ReactNode;
  trailing?: ReactNode;
  /** A second control, beside the row's own touch target. */
  action?: ReactNode;
  isExpanded?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function ListRow(props: ListRowProps): ReactElement {
  const { label, title, subtitle, leading, trailing, action, isExpanded, onPress, style } = props;
  return (
    <View style={[styles.row, action ? styles.withAction : styles.withoutAction, style]}>
      <Touchable label={label} aria-expanded={isExpanded} onPress={onPress} style={styles.target}>
        {leading}
        <View style={styles.texts}>
          <Text preset="title">{title}</Text>
          <Text preset="secondary" color="textSecondary">
            {subtitle}
          </Text>
        </View>
        {trailing}
      </Touchable>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  withAction: { paddingRight: 6 },
  withoutAction: { paddingRight: CARD_PADDING },
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: CARD_GAP,
    paddingLeft: CARD_PADDING,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
});
