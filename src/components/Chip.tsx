import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const TONES = {
  muted: { background: 'surfaceMuted', foreground: 'primaryText' },
  surface: { background: 'surface', foreground: 'primaryText' },
  accent: { background: 'accentSurface', foreground: 'accent' },
  success: { background: 'successSurface', foreground: 'success' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

interface ChipProps {
  label: string;
  icon?: IconName;
  tone?: keyof typeof TONES;
  isLarge?: boolean;
}

export function Chip({ label, icon, tone = 'muted', isLarge = false }: ChipProps): ReactElement {
  const { background, foreground } = TONES[tone];
  const backgroundColor = useTheme().colors[background];
  return (
    <View style={[styles.chip, isLarge && styles.large, { backgroundColor }]}>
      {icon && <Icon name={icon} size={isLarge ? 17 : 14} color={foreground} />}
      <Text preset={isLarge ? 'defaultBold' : 'chip'} color={foreground} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: 18,
  },
  large: { gap: 6, paddingHorizontal: 16, paddingVertical: 6 },
  label: { flexShrink: 1 },
});
