import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { CARD_PADDING } from '@/constants/spacing';
import { MAX_INTERVAL_DAYS, MIN_INTERVAL_DAYS } from '@/domain/reviewSchedule';
import { t } from '@/i18n';

interface IntervalStepperProps {
  reviewNumber: number;
  days: number;
  onChange: (days: number) => void;
}

export function IntervalStepper({
  reviewNumber,
  days,
  onChange,
}: IntervalStepperProps): ReactElement {
  const name = t('settings.intervalName', { n: reviewNumber });
  const value = t('settings.intervalValue', { n: days });
  const buttonProps = {
    color: 'primaryText',
    background: 'surfaceMuted',
    accessibilityValue: { text: value },
  } as const;
  return (
    <View style={styles.row}>
      <Text preset="defaultBold">{name}</Text>
      <View style={styles.stepper}>
        <IconButton
          {...buttonProps}
          label={t('settings.decrease', { name })}
          icon="remove"
          disabled={days <= MIN_INTERVAL_DAYS}
          onPress={() => onChange(days - 1)}
        />
        <Text preset="defaultBold" isCentered style={styles.value}>
          {value}
        </Text>
        <IconButton
          {...buttonProps}
          label={t('settings.increase', { name })}
          icon="add"
          disabled={days >= MAX_INTERVAL_DAYS}
          onPress={() => onChange(days + 1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 6,
  },
  stepper: { flexDirection: 'row', alignItems: 'center', marginLeft: 'auto' },
  value: { minWidth: 68, paddingHorizontal: 8 },
});
