import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { MIN_TOUCH_SIZE, PAGE_MARGIN } from '@/constants/spacing';
import {
  addCalendarMonths,
  getDateInMonth,
  getDayOfMonth,
  getMonthShape,
  toCalendarMonth,
  WEEKDAY_INDEXES,
} from '@/domain/calendarMonth';
import { getStudyDay } from '@/domain/studyTime';
import type { LocalDate, StudyDay } from '@/domain/types';
import { createStylesHook } from '@/hooks/useTheme';
import { t } from '@/i18n';
import { formatMonth, getWeekdayName } from '@/i18n/format';

import { CalendarDay, DAY_WIDTH_PERCENT } from './CalendarDay';
import { DaySummary } from './DaySummary';

const CARD_SIDE_PADDING = 4;
const MIN_CARD_WIDTH =
  Math.ceil((MIN_TOUCH_SIZE * 100) / DAY_WIDTH_PERCENT) + 2 * CARD_SIDE_PADDING;

interface StudyCalendarProps {
  studyDays: readonly StudyDay[];
  today: LocalDate;
}

export function StudyCalendar({ studyDays, today }: StudyCalendarProps): ReactElement {
  const styles = useStyles();
  const currentMonth = toCalendarMonth(today);
  const [month, setMonth] = useState(currentMonth);
  const [selectedDay, setSelectedDay] = useState(getDayOfMonth(today));
  const { firstWeekday, dayCount } = getMonthShape(month);
  const dates = Array.from({ length: dayCount }, (_, index) => getDateInMonth(month, index + 1));
  const monthDays = studyDays.filter((day) => day.seconds > 0 && day.date.startsWith(month));

  function changeMonth(monthCount: number): void {
    const nextMonth = addCalendarMonths(month, monthCount);
    setMonth(nextMonth);
    setSelectedDay(nextMonth === currentMonth ? getDayOfMonth(today) : 1);
  }

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <IconButton
          label={t('records.previousMonth')}
          icon="chevron-back"
          onPress={() => changeMonth(-1)}
        />
        <Text
          role="heading"
          aria-live="polite"
          testID={`calendar-${month}`}
          preset="title"
          isCentered
          style={styles.cell}
        >
          {formatMonth(month)}
        </Text>
        <IconButton
          label={t('records.nextMonth')}
          icon="chevron-forward"
          disabled={month >= currentMonth}
          onPress={() => changeMonth(1)}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {WEEKDAY_INDEXES.map((index) => (
          <Text key={index} preset="gridLabel" color="textSecondary" isCentered style={styles.cell}>
            {getWeekdayName(index)}
          </Text>
        ))}
      </View>
      <View style={styles.grid}>
        <View style={{ width: `${firstWeekday * DAY_WIDTH_PERCENT}%` }} />
        {dates.map((date, index) => (
          <CalendarDay
            key={index}
            dayOfMonth={index + 1}
            isStudied={monthDays.some((day) => day.date === date)}
            isToday={date === today}
            isSelected={index + 1 === selectedDay}
            onSelect={setSelectedDay}
          />
        ))}
      </View>
      <DaySummary day={getStudyDay(monthDays, getDateInMonth(month, selectedDay))} />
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
  cell: { flex: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
}));
