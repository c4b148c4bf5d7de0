import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { CourseText } from '@/components/CourseText';
import { GoldStar } from '@/components/GoldStar';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { RADIUS } from '@/constants/spacing';
import { POINTS } from '@/content/course';
import { useNextPoint } from '@/hooks/useCourseProgress';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useProgress, useSetting } from '@/hooks/useStores';
import { createStylesHook, useTheme } from '@/hooks/useTheme';
import { t } from '@/i18n';

/** A longer title gets a smaller preset, to stay within two lines beside the button. */
const MAX_FULL_SIZE_TITLE_LENGTH = 14;

function GradientCard({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors.primaryDeep, colors.primary]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={useStyles().card}
    >
      {children}
    </LinearGradient>
  );
}

function CourseFinishedCard(): ReactElement {
  const styles = useStyles();
  const isMastered = useProgress((state) =>
    POINTS.every((point) => state.progressByPointId[point.id]?.mastered),
  );
  return (
    <GradientCard>
      <View style={styles.texts}>
        <Text preset="example" color="onPrimary">
          {t('home.courseFinished', { n: POINTS.length })}
        </Text>
        <Text preset="secondary" color="onPrimary">
          {t(isMastered ? 'home.courseMastered' : 'home.courseFinishedReview')}
        </Text>
      </View>
      <GoldStar size={48} />
    </GradientCard>
  );
}

export function NextCard(): ReactElement {
  const styles = useStyles();
  const navigation = useRootNavigation();
  const currentLevel = useSetting('currentLevel');
  const point = useNextPoint();
  if (!point) return <CourseFinishedCard />;

  const { id, order, level, title, meaningJa } = point;
  const caption =
    level === currentLevel
      ? t('home.nextCaption', { order })
      : t('home.nextCaptionAfterLevel', {
          finishedLevel: t(`level.${currentLevel}.name`),
          level: t(`level.${level}.name`),
          order,
        });
  return (
    <Touchable
      label={t('home.nextLabel', { order, title })}
      onPress={() => navigation.navigate('Lesson', { pointId: id })}
    >
      <GradientCard>
        <View style={styles.texts}>
          <Text preset="chip" color="onPrimary">
            {caption}
          </Text>
          <CourseText
            text={title}
            preset={title.length > MAX_FULL_SIZE_TITLE_LENGTH ? 'example' : 'screenTitle'}
            color="onPrimary"
          />
          <Text preset="secondary" color="onPrimary">
            {meaningJa}
          </Text>
        </View>
        <View style={styles.pill}>
          <Icon name="play" size={16} color="primaryDeep" />
          <Text preset="defaultBold" color="primaryDeep">
            {t('home.next')}
          </Text>
        </View>
      </GradientCard>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, isLargeText }) => ({
  card: {
    flexDirection: isLargeText ? 'column' : 'row',
    alignItems: isLargeText ? 'stretch' : 'center',
    gap: 8,
    paddingHorizontal: 20,
    paddingVertical: 16,
    borderRadius: RADIUS.card,
  },
  texts: { flexGrow: 1, flexShrink: 1, gap: 2 },
  pill: {
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 16,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.onPrimary,
  },
}));
