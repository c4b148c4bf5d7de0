import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Mascot } from '@/components/art/Art';
import { Chip } from '@/components/Chip';
import { EmphasizedText } from '@/components/EmphasizedText';
import { Text } from '@/components/Text';
import { getStudyDay, toDisplayMinutes } from '@/domain/studyTime';
import { useProgress } from '@/hooks/useStores';
import { useStreak, useStudyDays } from '@/hooks/useStudyDays';
import { useTheme } from '@/hooks/useTheme';
import { t } from '@/i18n';

/** The width that the greeting's longer line and the page margins need at the default font size. */
const GREETING_WIDTH = 256;

export function Greeting(): ReactElement {
  const { windowWidth } = useTheme();
  const streak = useStreak();
  const today = useProgress((state) => state.today);
  const { seconds, pointsStudied } = getStudyDay(useStudyDays(), today);
  return (
    <View style={styles.greeting}>
      <View style={styles.texts}>
        <Text preset="example">{t('home.greeting')}</Text>
        <EmphasizedText role="heading" preset="example">
          {t(pointsStudied > 0 ? 'home.praise' : 'home.invitation')}
        </EmphasizedText>
        <View style={styles.chips}>
          <Chip
            tone="accent"
            icon="flame"
            label={streak > 0 ? t('home.streak', { n: streak }) : t('home.noStreak')}
          />
          <Chip
            tone="surface"
            icon="time"
            label={t('home.todayMinutes', { n: toDisplayMinutes(seconds) })}
          />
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
