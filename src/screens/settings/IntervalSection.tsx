import { useEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { Button } from '@/components/Button';
import { RowsCard } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { LinkButton } from '@/components/LinkButton';
import { Text } from '@/components/Text';
import { CARD_PADDING } from '@/constants/spacing';
import { areIntervalsIncreasing, DEFAULT_INTERVALS } from '@/domain/reviewSchedule';
import type { ReviewIntervals } from '@/domain/types';
import { useSetting, useStores, useUpdateSettings } from '@/hooks/useStores';
import { createStylesHook } from '@/hooks/useTheme';
import { t } from '@/i18n';

import { IntervalStepper } from './IntervalStepper';
import { SettingsSection } from './SettingsSection';

/** The steppers edit a draft, so that the learner can pass through an invalid combination. */
export function IntervalSection(): ReactElement {
  const styles = useStyles();
  const { showNotice } = useStores().services;
  const updateSettings = useUpdateSettings();
  const intervals = useSetting('intervals');
  const [draft, setDraft] = useState(intervals);
  const isValid = areIntervalsIncreasing(draft);
  const isChanged = draft.some((days, index) => days !== intervals[index]);

  useEffect(() => {
    if (!isValid) AccessibilityInfo.announceForAccessibility(t('settings.intervalsInvalid'));
  }, [isValid]);

  function changeDraft(index: number, days: number): void {
    const nextDraft: [...ReviewIntervals] = [...draft];
    nextDraft[index] = days;
    setDraft(nextDraft);
  }

  function saveIntervals(nextIntervals: ReviewIntervals): void {
    setDraft(nextIntervals);
    updateSettings({ intervals: nextIntervals });
    showNotice('intervalsSaved');
  }

  return (
    <SettingsSection
      title={t('settings.intervals')}
      action={
        <LinkButton
          label={t('settings.intervalsDefault')}
          onPress={() => saveIntervals(DEFAULT_INTERVALS)}
        />
      }
    >
      <RowsCard>
        {draft.map((days, index) => (
          <IntervalStepper
            key={index}
            reviewNumber={index + 1}
            days={days}
            onChange={(nextDays) => changeDraft(index, nextDays)}
          />
        ))}
        <View style={styles.footer}>
          <View style={styles.note}>
            {!isValid && <Icon name="alert-circle" color="error" />}
            <Text
              preset="secondary"
              color={isValid ? 'textSecondary' : 'error'}
              style={styles.noteText}
            >
              {t(isValid ? 'settings.intervalsNote' : 'settings.intervalsInvalid')}
            </Text>
          </View>
          <Button
            isCompact
            label={t('settings.save')}
            isDisabled={!isValid || !isChanged}
            onPress={() => saveIntervals(draft)}
          />
        </View>
      </RowsCard>
    </SettingsSection>
  );
}

const useStyles = createStylesHook(({ isLargeText }) => ({
  footer: {
    flexDirection: isLargeText ? 'column' : 'row',
    gap: 8,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 10,
  },
  note: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  noteText: { flexShrink: 1 },
}));
