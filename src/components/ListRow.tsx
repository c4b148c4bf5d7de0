import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { CARD_GAP, CARD_PADDING } from '@/constants/spacing';

import { CourseText } from './CourseText';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps {
  label: string;
  title: string;
  subtitle: string;
  /** Follows `subtitle`, and moves to the next line as a whole if it does not fit. */
  detail?: ReactNode;
  leading: ReactNode;
  trailing?: ReactNode;
  /** A second control, beside the row's own touch target. */
  action?: ReactNode;
  isExpanded?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function ListRow(props: ListRowProps): ReactElement {
  const { label, title, subtitle, detail, leading, trailing, action, isExpanded, onPress, style } =
    props;
  const subtitleText = (
    <Text preset="secondary" color="textSecondary" style={styles.subtitleText}>
      {subtitle}
    </Text>
  );
  return (
    <View style={[styles.row, action ? styles.withAction : styles.withoutAction, style]}>
      <Touchable label={label} aria-expanded={isExpanded} onPress={onPress} style={styles.target}>
        {leading}
        <View style={styles.texts}>
          <CourseText preset="title" text={title} />
          {detail ? (
            <View style={styles.subtitle}>
              {subtitleText}
              {detail}
            </View>
          ) : (
            subtitleText
          )}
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
  subtitle: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  subtitleText: { maxWidth: '100%' },
});
