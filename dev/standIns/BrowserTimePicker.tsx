import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/spacing';
import { FONT_BOLD } from '@/constants/typography';
import { useTheme } from '@/hooks/useTheme';
import type { TimePickerProps } from '@/services/types';
import type { ReactElement } from 'react';

const TIMES = Array.from(
  { length: 48 },
  (_, index) =>
    `${String(Math.floor(index / 2)).padStart(2, '0')}:${index % 2 === 0 ? '00' : '30'}`,
);

/** The native time picker renders nothing in a browser. */
export function BrowserTimePicker({ value, label, onChange }: TimePickerProps): ReactElement {
  const { colors, scheme } = useTheme();
  return (
    <select
      aria-label={label}
      value={value}
      onChange={({ target }) => onChange(target.value)}
      style={{
        height: MIN_TOUCH_SIZE,
        padding: '0 12px',
        border: 0,
        appearance: 'none',
        borderRadius: RADIUS.tile,
        font: `15px ${FONT_BOLD}`,
        color: colors.primaryText,
        background: colors.surfaceMuted,
        colorScheme: scheme,
      }}
    >
      {TIMES.map((time) => (
        <option key={time}>{time}</option>
      ))}
    </select>
  );
}
