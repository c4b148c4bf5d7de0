import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { MIN_TOUCH_SIZE } from '@/constants/spacing';
import { useSetting, useUpdateSettings } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';
import { t } from '@/i18n';

/** Coarse enough that a drag saves a few times, not on every frame. */
const VOLUME_STEP = 0.05;

export function VolumeSlider(): ReactElement {
  const { colors } = useTheme();
  const updateSettings = useUpdateSettings();
  return (
    <View style={styles.row}>
      <Icon name="volume-low" color="textSecondary" />
      <Slider
        accessibilityLabel={t('settings.volume')}
        value={useSetting('bgmVolume')}
        step={VOLUME_STEP}
        tapToSeek
        onValueChange={(bgmVolume) => updateSettings({ bgmVolume })}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.border}
        thumbTintColor={colors.primary}
        style={styles.slider}
      />
      <Icon name="volume-high" color="textSecondary" />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: 4 },
  slider: { flex: 1, height: MIN_TOUCH_SIZE },
});
