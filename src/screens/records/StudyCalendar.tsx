import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { MIN_TOUCH_SIZE, PAGE_MARGIN } from '@/constants/spacing';
import {
  addCalendarMonths,
  getDateInMonth,
  getMonthShape,
  toCalendarMonth,
} from '@/domain/calendarMonth';
import type { LocalDate, StudyDay } from '@/domain/types';
import { createStylesHook } from '@/hooks/useTheme';
import { formatMonth } from '@/i18n/format';

import { CalendarDay, DAY_WIDTH_PERCENT } from './CalendarDay';
import { DaySummary } from './DaySummary';
import { MonthButton } from './MonthButton';
import { WeekdayRow } from './WeekdayRow';

const CARD_SIDE_PADDING = 4;
const MIN_CARD_WIDTH =
  Math.ceil((MIN_TOUCH_SIZE * 100) / DAY_WIDTH_PERCENT) + 2 * CARD_SIDE_PADDING;

interface StudyCalendarProps {
  studyDays: readonly StudyDay[];
  today: LocalDate;
}

export function StudyCalendar({ studyDays, today }: StudyCalendarProps): ReactElement {
  const styles = useStyles();
  const [selectedDate, setSelectedDate] = useState(today);
  const month = toCalendarMonth(selectedDate);
  const { firstWeekday, dayCount } = getMonthShape(month);
  const dates = Array.from({ length: dayCount }, (_, index) => getDateInMonth(month, index + 1));
  const studyDayByDate = useMemo(
    () => new Map(studyDays.filter((day) => day.seconds > 0).map((day) => [day.date, day])),
    [studyDays],
  );

  const changeMonth = useCallback(
    (monthCount: number) =>
      setSelectedDate((date) => {
        const nextMonth = addCalendarMonths(toCalendarMonth(date), monthCount);
        return nextMonth === toCalendarMonth(today) ? today : getDateInMonth(nextMonth, 1);
      }),
    [today],
  );
  const selectDay = useCallback(
    (dayOfMonth: number) =>
      setSelectedDate((date) => getDateInMonth(toCalendarMonth(date), dayOfMonth)),
    [],
  );

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <MonthButton direction="previous" onPress={changeMonth} />
        <Text
          role="heading"
          aria-live="polite"
          testID={`calendar-${month}`}
          preset="title"
          isCentered
          style={styles.title}
        >
          {formatMonth(month)}
        </Text>
        <MonthButton
          direction="next"
          isDisabled={month >= toCalendarMonth(today)}
          onPress={changeMonth}
        />
      </View>
      <WeekdayRow />
      <View style={styles.grid}>
        <View style={{ width: `${firstWeekday * DAY_WIDTH_PERCENT}%` }} />
        {dates.map((date, index) => (
          <CalendarDay
            key={index}
            dayOfMonth={index + 1}
            isStudied={studyDayByDate.has(date)}
            isToday={date === today}
            isSelected={date === selectedDate}
            onSelect={selectDay}
          />
        ))}
      </View>
      <DaySummary date={selectedDate} studyDay={studyDayByDate.get(selectedDate)} />
    </Card>
  );
}

const useStyles = createStylesHook(({ windowWidth }) => ({
  card: {
    // On a narrow phone the card extends into the page margin, to keep each day 44 dp wide.
    marginHorizontal: Math.min(0, (windowWidth - MIN_CARD_WIDTH) / 2 - PAGE_MARGIN),
    paddingHorizontal: CARD_SIDE_PADDING,
    paddingTop: 4,
    paddingBottom: 12,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
}));
