import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { RADIUS } from '@/constants/spacing';
import { toDisplayMinutes } from '@/domain/studyTime';
import type { LocalDate, StudyDay } from '@/domain/types';
import { createStylesHook } from '@/hooks/useTheme';
import { t } from '@/i18n';
import { formatDate } from '@/i18n/format';

interface DaySummaryProps {
  date: LocalDate;
  /** Undefined for a date without study time. */
  studyDay: StudyDay | undefined;
}

export function DaySummary({ date, studyDay }: DaySummaryProps): ReactElement {
  return (
    <View accessible aria-live="polite" style={useStyles().summary}>
      <Text preset="defaultBold">{formatDate(date)}</Text>
      {studyDay ? (
        <Text preset="defaultBold" color="primaryText">
          {t('records.daySummary', {
            minutes: toDisplayMinutes(studyDay.seconds),
            points: studyDay.pointsStudied,
          })}
        </Text>
      ) : (
        <Text color="textSecondary">{t('records.noStudy')}</Text>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginHorizontal: 8,
    marginTop: 4,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.surfaceMuted,
  },
}));
