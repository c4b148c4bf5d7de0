import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { WEEKDAY_INDEXES } from '@/domain/calendarMonth';
import { getWeekdayName } from '@/i18n/format';

export const WeekdayRow = memo(function WeekdayRow(): ReactElement {
  return (
    <View aria-hidden style={styles.row}>
      {WEEKDAY_INDEXES.map((index) => (
        <Text key={index} preset="gridLabel" color="textSecondary" isCentered style={styles.cell}>
          {getWeekdayName(index)}
        </Text>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({ row: { flexDirection: 'row' }, cell: { flex: 1 } });
