import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { CourseText } from '@/components/CourseText';
import { IconTile } from '@/components/IconTile';
import { Logo } from '@/components/Logo';
import { Screen, ScreenBody } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Text } from '@/components/Text';
import { t } from '@/i18n';

const TOPICS = [
  { key: 'lessons', icon: 'book' },
  { key: 'speech', icon: 'volume-high' },
  { key: 'privacy', icon: 'lock-closed' },
  { key: 'credits', icon: 'heart' },
] as const;

export function AboutScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title={t('about.title')} exitStyle="back" />
      <ScreenBody>
        <Logo
          mascotSize={112}
          caption={t('about.version', { version: Constants.expoConfig?.version })}
        />
        {TOPICS.map(({ key, icon }) => (
          <Card key={key} style={styles.card}>
            <View style={styles.header}>
              <IconTile name={icon} />
              <Text role="heading" preset="title" style={styles.title}>
                {t(`about.${key}.title`)}
              </Text>
            </View>
            <CourseText color="textSecondary" text={t(`about.${key}.body`)} />
          </Card>
        ))}
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  title: { flex: 1 },
});
