import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { RADIUS } from '@/constants/spacing';
import type { LocalDate } from '@/domain/types';
import { createStylesHook } from '@/hooks/useTheme';
import { formatDate } from '@/i18n/format';

interface CalendarDayProps {
  /** Null for a cell outside the month. */
  date: LocalDate | null;
  isStudied: boolean;
  isToday: boolean;
  isSelected: boolean;
  onSelect: (date: LocalDate) => void;
}

export const CalendarDay = memo(function CalendarDay(props: CalendarDayProps): ReactElement {
  const { date, isStudied, isToday, isSelected, onSelect } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  if (date === null) return <View style={styles.cell} />;

  const unselectedColor = isStudied ? 'success' : 'textSecondary';
  return (
    <Touchable
      label={isStudied ? t('records.studiedDay', { date: formatDate(date) }) : formatDate(date)}
      aria-selected={isSelected}
      onPress={() => onSelect(date)}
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
          {Number(date.slice(-2))}
        </Text>
      </View>
    </Touchable>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  cell: { flex: 1, alignItems: 'center' },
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
