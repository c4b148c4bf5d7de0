import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { MIN_TOUCH_SIZE, PAGE_MARGIN } from '@/constants/spacing';
import {
  addCalendarMonths,
  listMonthWeeks,
  toCalendarMonth,
  WEEKDAY_INDEXES,
} from '@/domain/calendarMonth';
import { getStudyDay } from '@/domain/studyTime';
import type { LocalDate, StudyDay } from '@/domain/types';
import { createStylesHook } from '@/hooks/useTheme';
import { formatMonth, getWeekdayName } from '@/i18n/format';

import { CalendarDay } from './CalendarDay';
import { DaySummary } from './DaySummary';

const CARD_SIDE_PADDING = 4;
const MIN_CARD_WIDTH = 7 * MIN_TOUCH_SIZE + 2 * CARD_SIDE_PADDING;

interface StudyCalendarProps {
  studyDays: readonly StudyDay[];
  today: LocalDate;
}

export function StudyCalendar({ studyDays, today }: StudyCalendarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [selectedDate, setSelectedDate] = useState(today);
  const month = toCalendarMonth(selectedDate);
  const monthDays = studyDays.filter((day) => day.seconds > 0 && day.date.startsWith(month));

  function changeMonth(monthCount: number): void {
    const nextMonth = addCalendarMonths(month, monthCount);
    setSelectedDate(nextMonth === toCalendarMonth(today) ? today : `${nextMonth}-01`);
  }

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <IconButton
          label={t('records.previousMonth')}
          icon="chevron-back"
          onPress={() => changeMonth(-1)}
        />
        <Text role="heading" preset="title" isCentered style={styles.cell}>
          {formatMonth(month)}
        </Text>
        <IconButton
          label={t('records.nextMonth')}
          icon="chevron-forward"
          disabled={month >= toCalendarMonth(today)}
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
      {listMonthWeeks(month).map((week, weekIndex) => (
        <View key={weekIndex} style={styles.row}>
          {week.map((date, weekdayIndex) => (
            <CalendarDay
              key={weekdayIndex}
              date={date}
              isStudied={monthDays.some((day) => day.date === date)}
              isToday={date === today}
              isSelected={date === selectedDate}
              onSelect={setSelectedDate}
            />
          ))}
        </View>
      ))}
      <DaySummary day={getStudyDay(monthDays, selectedDate)} />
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
}));
