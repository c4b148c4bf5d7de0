import { memo, type ReactElement } from 'react';

import { IconButton } from '@/components/IconButton';
import { t } from '@/i18n';

const DIRECTIONS = {
  previous: { icon: 'chevron-back', monthCount: -1 },
  next: { icon: 'chevron-forward', monthCount: 1 },
} as const;

interface MonthButtonProps {
  direction: keyof typeof DIRECTIONS;
  isDisabled?: boolean;
  onPress: (monthCount: number) => void;
}

export const MonthButton = memo(function MonthButton(props: MonthButtonProps): ReactElement {
  const { direction, isDisabled, onPress } = props;
  const { icon, monthCount } = DIRECTIONS[direction];
  return (
    <IconButton
      label={t(`records.${direction}Month`)}
      icon={icon}
      disabled={isDisabled}
      onPress={() => onPress(monthCount)}
    />
  );
});
