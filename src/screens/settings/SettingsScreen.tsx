import type { ReactElement } from 'react';

import { TabPage } from '@/components/TabPage';
import { BGM_TRACKS, PRACTICE_MODES, THEMES } from '@/domain/settings';
import { LEVELS } from '@/domain/types';
import { t } from '@/i18n';

import { IntervalSection } from './IntervalSection';
import { OptionSection } from './OptionSection';
import { OtherSection } from './OtherSection';
import { ReminderSection } from './ReminderSection';
import { VolumeSlider } from './VolumeSlider';

export function SettingsScreen(): ReactElement {
  return (
    <TabPage title={t('tab.Settings')}>
      <IntervalSection />
      <ReminderSection />
      <OptionSection
        settingKey="bgmTrack"
        title={t('settings.bgm')}
        values={BGM_TRACKS}
        getValueLabel={(track) => t(`settings.track.${track}`)}
      >
        <VolumeSlider />
      </OptionSection>
      <OptionSection
        settingKey="theme"
        title={t('settings.theme')}
        values={THEMES}
        getValueLabel={(theme) => t(`settings.themeName.${theme}`)}
      />
      <OptionSection
        settingKey="practiceMode"
        title={t('settings.practiceMode')}
        values={PRACTICE_MODES}
        getValueLabel={(mode) => t(`solve.${mode}`)}
      />
      <OptionSection
        settingKey="currentLevel"
        title={t('settings.currentLevel')}
        values={LEVELS}
        getValueLabel={(level) => t(`level.${level}.name`)}
      />
      <OtherSection />
    </TabPage>
  );
}
