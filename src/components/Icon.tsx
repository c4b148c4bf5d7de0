import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactElement } from 'react';

import type { ColorName } from '@/constants/colors';
import { useTheme } from '@/hooks/useTheme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Icons are decorative; the control or text beside one carries the label. */
export const Icon = memo(function Icon({
  name,
  size = 20,
  color = 'primaryText',
}: IconProps): ReactElement {
  return <Ionicons name={name} size={size} color={useTheme().colors[color]} aria-hidden />;
});
