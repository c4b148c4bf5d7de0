import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { RADIUS } from '@/constants/spacing';
import { createStylesHook } from '@/hooks/useTheme';
import { t } from '@/i18n';

/** Just under one seventh, so that rounding never wraps the seventh day. */
export const DAY_WIDTH_PERCENT = 14.28;

interface CalendarDayProps {
  dayOfMonth: number;
  isStudied: boolean;
  isToday: boolean;
  isSelected: boolean;
  onSelect: (dayOfMonth: number) => void;
}

/** Independent of the month, so that changing the month re-renders few days. */
export const CalendarDay = memo(function CalendarDay(props: CalendarDayProps): ReactElement {
  const { dayOfMonth, isStudied, isToday, isSelected, onSelect } = props;
  const styles = useStyles();
  const unselectedColor = isStudied ? 'success' : 'textSecondary';
  return (
    <Touchable
      label={t(isStudied ? 'records.studiedDay' : 'records.day', { n: dayOfMonth })}
      aria-selected={isSelected}
      onPress={() => onSelect(dayOfMonth)}
      style={styles.cell}
    >
      <View
        style={[
          styles.disc,
          isStudied && styles.studied,
          isToday && styles.today,
          isSelected && styles.selected,
        ]}
      >
        <Text
          preset={isStudied || isSelected ? 'gridLabelBold' : 'gridLabel'}
          color={isSelected ? 'onPrimary' : unselectedColor}
        >
          {dayOfMonth}
        </Text>
      </View>
    </Touchable>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  cell: { width: `${DAY_WIDTH_PERCENT}%`, alignItems: 'center' },
  disc: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: 'transparent',
  },
  studied: { backgroundColor: colors.successSurface },
  today: { borderWidth: 1.5, borderColor: colors.primary },
  selected: { backgroundColor: colors.primary },
}));
