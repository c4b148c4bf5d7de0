import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { RowsCard } from '@/components/Card';
import { LinkButton } from '@/components/LinkButton';
import { Text } from '@/components/Text';
import { TileRow } from '@/components/TileRow';
import { Toggle } from '@/components/Toggle';
import { Touchable } from '@/components/Touchable';
import { CARD_GAP, RADIUS } from '@/constants/spacing';
import { useSetting, useStores } from '@/hooks/useStores';
import { createStylesHook } from '@/hooks/useTheme';
import { t } from '@/i18n';

import { SettingsSection } from './SettingsSection';

export function ReminderSection(): ReactElement {
  const styles = useStyles();
  const { reminderStore, services } = useStores();
  const { TimePicker, openSystemSettings } = services;
  const { isPermissionDenied, setReminderOn, setReminderTime } = useStore(reminderStore);
  const reminderOn = useSetting('reminderOn');
  const reminderTime = useSetting('reminderTime');
  return (
    <SettingsSection title={t('settings.reminder')}>
      <RowsCard>
        <Touchable
          role="switch"
          aria-checked={reminderOn}
          label={t('settings.reminderOn')}
          onPress={() => setReminderOn(!reminderOn)}
        >
          <TileRow icon="notifications" label={t('settings.reminderOn')}>
            <Toggle isOn={reminderOn} />
          </TileRow>
        </Touchable>
        <TileRow icon="time" label={t('settings.reminderTime')}>
          <TimePicker
            label={t('settings.reminderTime')}
            value={reminderTime}
            onChange={setReminderTime}
          />
        </TileRow>
      </RowsCard>
      {isPermissionDenied && (
        <View role="alert" style={styles.denied}>
          <Text preset="secondary">{t('settings.reminderDenied')}</Text>
          <LinkButton
            icon="open-outline"
            label={t('settings.openSystemSettings')}
            onPress={openSystemSettings}
          />
        </View>
      )}
    </SettingsSection>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  denied: {
    marginTop: 8,
    paddingHorizontal: 16,
    paddingTop: CARD_GAP,
    borderRadius: RADIUS.button,
    backgroundColor: colors.accentSurface,
  },
}));
