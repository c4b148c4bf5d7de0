import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/hooks/useTheme';

import { Card } from './Card';
import { Text } from './Text';

export interface Stat {
  label: string;
  value: string | number;
  unit?: string;
}

export function StatsCard({ stats }: { stats: Stat[] }): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {stats.map(({ label, value, unit = '' }) => (
        <View key={label} accessible aria-label={`${label} ${value}${unit}`} style={styles.stat}>
          <Text preset="screenTitle">
            {value}
            <Text preset="secondaryBold">{unit}</Text>
          </Text>
          <Text preset="secondary" color="textSecondary">
            {label}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStylesHook(({ isLargeText }) => ({
  card: isLargeText ? { gap: 8 } : { flexDirection: 'row', paddingHorizontal: 8 },
  stat: isLargeText
    ? { flexDirection: 'row-reverse', justifyContent: 'space-between', alignItems: 'center' }
    : { flex: 1, alignItems: 'center' },
}));
