import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Logo } from '@/components/Logo';
import { Screen, ScreenBody } from '@/components/Screen';
import { SectionTitle } from '@/components/SectionTitle';
import { Text } from '@/components/Text';
import { LEVELS } from '@/domain/types';
import { useStores } from '@/hooks/useStores';
import { t } from '@/i18n';

import { LevelOption } from './LevelOption';

export function FirstLaunchScreen(): ReactElement {
  const { completeFirstLaunch } = useStores().settingsStore.getState();
  return (
    <Screen>
      <ScreenBody contentContainerStyle={styles.body}>
        <Logo mascotSize={196} caption={t('app.tagline')} />
        <SectionTitle>{t('firstLaunch.question')}</SectionTitle>
        {LEVELS.map((level) => (
          <LevelOption key={level} level={level} onPress={() => completeFirstLaunch(level)} />
        ))}
        <Text preset="secondary" color="textSecondary" isCentered>
          {t('firstLaunch.note')}
        </Text>
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ body: { justifyContent: 'center' } });
