import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { RADIUS } from '@/constants/spacing';
import { toDisplayMinutes } from '@/domain/studyTime';
import type { StudyDay } from '@/domain/types';
import { createStylesHook } from '@/hooks/useTheme';
import { t } from '@/i18n';
import { formatDate } from '@/i18n/format';

export function DaySummary({ day }: { day: StudyDay }): ReactElement {
  const { date, seconds, pointsStudied } = day;
  return (
    <View accessible aria-live="polite" style={useStyles().summary}>
      <Text preset="defaultBold">{formatDate(date)}</Text>
      {seconds > 0 ? (
        <Text preset="defaultBold" color="primaryText">
          {t('records.daySummary', { minutes: toDisplayMinutes(seconds), points: pointsStudied })}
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
