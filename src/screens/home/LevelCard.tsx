import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { useCardStyles } from '@/components/Card';
import { GoldStar } from '@/components/GoldStar';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { applyOpacity, LEVEL_TINT_OPACITY, LEVEL_TINTS } from '@/constants/colors';
import { RADIUS } from '@/constants/spacing';
import { POINTS } from '@/content/course';
import { summarizeLevel } from '@/domain/courseProgress';
import type { Level } from '@/domain/types';
import { useProgress } from '@/hooks/useStores';
import { createStylesHook, useTheme } from '@/hooks/useTheme';
import { t } from '@/i18n';

import { GrowingPlant } from './GrowingPlant';

/** In a narrower window, 中級 100/100 does not fit on one line of a card. */
const MIN_ONE_LINE_WINDOW_WIDTH = 360;

interface LevelCardProps {
  level: Level;
  isSelected: boolean;
  onPress: () => void;
}

export function LevelCard({ level, isSelected, onPress }: LevelCardProps): ReactElement {
  const styles = useStyles();
  const summary = useProgress(
    useShallow((state) => summarizeLevel(POINTS, state.progressByPointId, level)),
  );
  const { totalCount, studiedCount, masteredCount, growthStage } = summary;
  const name = t(`level.${level}.name`);
  const isNarrow = useTheme().windowWidth < MIN_ONE_LINE_WINDOW_WIDTH;
  const tint = LEVEL_TINTS[level];
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={t('home.levelLabel', { ...summary, name, growth: t(`growth.${growthStage}`) })}
      onPress={onPress}
      style={[useCardStyles().card, styles.card]}
    >
      <LinearGradient
        colors={[applyOpacity(tint, LEVEL_TINT_OPACITY), applyOpacity(tint, 0)]}
        locations={[0, 0.65]}
        style={styles.gradient}
      />
      <GrowingPlant stage={growthStage} />
      <View style={styles.details}>
        <Text preset="defaultBold" isCentered>
          {name}
          {isNarrow ? '\n' : ' '}
          <Text preset="secondaryBold" color="textSecondary">
            {studiedCount}/{totalCount}
          </Text>
        </Text>
        <ProgressBar ratio={studiedCount / totalCount} color={tint} />
        <View style={styles.mastered}>
          <GoldStar size={15} />
          <Text preset="secondary" color="textSecondary">
            {t('home.masteredCount', { n: masteredCount })}
          </Text>
        </View>
      </View>
      {isSelected && <View style={styles.selection} />}
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, isLargeText }) => ({
  card: {
    flex: isLargeText ? undefined : 1,
    flexDirection: isLargeText ? 'row' : 'column',
    justifyContent: 'flex-start',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 10,
    paddingTop: 6,
    paddingBottom: 10,
  },
  gradient: { position: 'absolute', inset: 0, borderRadius: RADIUS.card },
  details: { flexGrow: 1, flexShrink: 1, alignSelf: 'stretch', justifyContent: 'flex-end', gap: 4 },
  mastered: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 4 },
  selection: {
    position: 'absolute',
    inset: 0,
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderColor: colors.primary,
  },
}));
