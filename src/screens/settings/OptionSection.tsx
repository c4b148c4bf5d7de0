import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { SegmentedControl } from '@/components/SegmentedControl';
import type { Settings } from '@/domain/settings';
import { useSetting, useUpdateSettings } from '@/hooks/useStores';

import { SettingsSection } from './SettingsSection';

type OptionKey = 'bgmTrack' | 'theme' | 'practiceMode' | 'currentLevel';

interface OptionSectionProps<Key extends OptionKey> {
  settingKey: Key;
  title: string;
  values: readonly Settings[Key][];
  getValueLabel: (value: Settings[Key]) => string;
  children?: ReactNode;
}

/** A setting that takes one of a few values and applies at once. */
export function OptionSection<Key extends OptionKey>(props: OptionSectionProps<Key>): ReactElement {
  const { settingKey, title, values, getValueLabel, children } = props;
  const updateSettings = useUpdateSettings();
  return (
    <SettingsSection title={title}>
      <Card style={styles.card}>
        <SegmentedControl
          isFullWidth
          label={title}
          values={values}
          selectedValue={useSetting(settingKey)}
          getValueLabel={getValueLabel}
          onChange={(value) => updateSettings({ [settingKey]: value })}
        />
        {children}
      </Card>
    </SettingsSection>
  );
}

const styles = StyleSheet.create({ card: { gap: 4, padding: 12 } });
