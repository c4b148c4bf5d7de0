import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Plant } from '@/components/art/Art';
import { useCardStyles } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { applyOpacity, LEVEL_TINTS } from '@/constants/colors';
import { RADIUS } from '@/constants/spacing';
import { POINTS } from '@/content/course';
import type { GrowthStage } from '@/domain/growthStage';
import type { Level } from '@/domain/types';
import { useTheme } from '@/hooks/useTheme';
import { t } from '@/i18n';

const LEVEL_PLANTS: Record<Level, GrowthStage> = {
  beginner: 'seed',
  intermediate: 'sprout',
  advanced: 'flower',
};

export function LevelOption({
  level,
  onPress,
}: {
  level: Level;
  onPress: () => void;
}): ReactElement {
  const { isLargeText } = useTheme();
  const name = t(`level.${level}.name`);
  const grades = t(`level.${level}.grades`);
  const pointCount = POINTS.filter((point) => point.level === level).length;
  return (
    <Touchable
      label={t('firstLaunch.levelLabel', { name, grades, n: pointCount })}
      onPress={onPress}
      style={[useCardStyles().card, styles.option]}
    >
      {!isLargeText && (
        <View style={[styles.tile, { backgroundColor: applyOpacity(LEVEL_TINTS[level], 0.15) }]}>
          <Plant stage={LEVEL_PLANTS[level]} size={58} />
        </View>
      )}
      <View style={styles.texts}>
        <View style={styles.nameRow}>
          <Text preset="example">{name}</Text>
          <Chip label={t('firstLaunch.pointCount', { n: pointCount })} />
        </View>
        <Text preset="secondary" color="textSecondary">
          {grades}
          {'\n'}
          {t(`level.${level}.description`)}
        </Text>
      </View>
      <Icon name="chevron-forward" color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 14 },
  tile: { padding: 5, borderRadius: RADIUS.button },
  texts: { flex: 1, gap: 2 },
  nameRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
});
