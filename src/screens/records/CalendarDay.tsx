import { memo, type ReactElement } from 'react';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { RADIUS } from '@/constants/spacing';
import { createStylesHook } from '@/hooks/useTheme';
import { t } from '@/i18n';

/** Just under one seventh, so that rounding never wraps the seventh day. */
export const DAY_WIDTH_PERCENT = 14.28;
const DISC_SIZE = 36;
const RING_WIDTH = 2;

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
      <Text
        preset={isStudied || isSelected ? 'gridLabelBold' : 'gridLabel'}
        color={isSelected ? 'onPrimary' : unselectedColor}
        isCentered
        style={[
          styles.disc,
          isStudied && styles.studied,
          isToday && styles.today,
          isSelected && styles.selected,
        ]}
      >
        {dayOfMonth}
      </Text>
    </Touchable>
  );
});

const useStyles = createStylesHook(({ colors, textStyles }) => ({
  cell: { width: `${DAY_WIDTH_PERCENT}%`, alignItems: 'center' },
  disc: {
    width: DISC_SIZE,
    paddingVertical: (DISC_SIZE - textStyles.gridLabel.lineHeight) / 2 - RING_WIDTH,
    borderWidth: RING_WIDTH,
    borderColor: 'transparent',
    borderRadius: RADIUS.pill,
  },
  studied: { backgroundColor: colors.successSurface },
  today: { borderColor: colors.primary },
  selected: { backgroundColor: colors.primary },
}));
