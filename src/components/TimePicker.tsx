import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { parseTime } from '@/domain/settings';
import { useTheme } from '@/hooks/useTheme';
import type { TimePickerProps } from '@/services/types';

import { Chip } from './Chip';
import { Touchable } from './Touchable';

/** The system's time picker: inline on iOS, a dialog on Android. */
export function TimePicker({ value, label, onChange }: TimePickerProps): ReactElement {
  const { scheme, colors } = useTheme();
  const { hour, minute } = parseTime(value);
  const pickerOptions = {
    mode: 'time',
    // Any fixed date without a daylight saving transition, so that every time of day exists.
    value: new Date(2001, 0, 15, hour, minute),
    onValueChange: (_event: unknown, date: Date) => onChange(lightFormat(date, 'HH:mm')),
  } as const;

  if (Platform.OS === 'android') {
    return (
      <Touchable
        label={`${label} ${value}`}
        onPress={() => DateTimePickerAndroid.open({ ...pickerOptions, is24Hour: true })}
      >
        <Chip label={value} isLarge />
      </Touchable>
    );
  }
  return (
    <DateTimePicker
      {...pickerOptions}
      display="compact"
      locale="ja-JP"
      themeVariant={scheme}
      accentColor={colors.primary}
      accessibilityLabel={label}
    />
  );
}
