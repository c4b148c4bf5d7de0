import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Mascot } from '@/components/art/Art';
import { Chip } from '@/components/Chip';
import { EmphasizedText } from '@/components/EmphasizedText';
import { Text } from '@/components/Text';
import { getStudyDay, toDisplayMinutes } from '@/domain/studyTime';
import { useStreak } from '@/hooks/useCourseProgress';
import { useProgress } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';

/** The width that the greeting's longer line and the page margins need at the default font size. */
const GREETING_WIDTH = 256;

export function Greeting(): ReactElement {
  const { t } = useTranslation();
  const { windowWidth } = useTheme();
  const streak = useStreak();
  const minutes = useProgress(({ studyDays, today }) =>
    toDisplayMinutes(getStudyDay(studyDays, today).seconds),
  );
  const hasStudiedPoint = useProgress(
    ({ studyDays, today }) => getStudyDay(studyDays, today).pointsStudied > 0,
  );
  return (
    <View style={styles.greeting}>
      <View style={styles.texts}>
        <Text preset="example">{t('home.greeting')}</Text>
        <EmphasizedText role="heading" preset="example">
          {t(hasStudiedPoint ? 'home.praise' : 'home.invitation')}
        </EmphasizedText>
        <View style={styles.chips}>
          <Chip
            tone="accent"
            icon="flame"
            label={streak > 0 ? t('home.streak', { n: streak }) : t('home.noStreak')}
          />
          <Chip tone="surface" icon="time" label={t('home.todayMinutes', { n: minutes })} />
        </View>
      </View>
      <Mascot pose="greeting" size={Math.min(112, windowWidth - GREETING_WIDTH)} />
    </View>
  );
}

const styles = StyleSheet.create({
  greeting: { flexDirection: 'row', alignItems: 'center', paddingLeft: 4 },
  texts: { flex: 1, gap: 2 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 6 },
});
