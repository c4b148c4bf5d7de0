import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { TabListPage } from '@/components/TabListPage';
import { Text } from '@/components/Text';
import { POINTS, QUESTS } from '@/content/course';
import type { PointSummary, Quest } from '@/content/types';
import { LEVELS, type Level } from '@/domain/types';
import { useSetting } from '@/hooks/useStores';
import { createStylesHook } from '@/hooks/useTheme';
import { t } from '@/i18n';

import { CourseRow } from './CourseRow';
import { Greeting } from './Greeting';
import { LevelCard } from './LevelCard';
import { NextCard } from './NextCard';
import { QuestRow } from './QuestRow';

type CourseItem = PointSummary | Quest;

function listCourseItems(level: Level): CourseItem[] {
  return POINTS.filter((point) => point.level === level).flatMap((point) => [
    point,
    ...QUESTS.filter((quest) => quest.afterOrder === point.order),
  ]);
}

function getRowType(item: CourseItem): string {
  return 'afterOrder' in item ? 'quest' : 'point';
}

function renderCourseItem(item: CourseItem): ReactElement {
  return 'afterOrder' in item ? <QuestRow questId={item.id} /> : <CourseRow point={item} />;
}

function HomeContent({ initialLevel }: { initialLevel: Level }): ReactElement {
  const styles = useStyles();
  const [shownLevel, setShownLevel] = useState(initialLevel);
  const items = useMemo(() => listCourseItems(shownLevel), [shownLevel]);
  return (
    <TabListPage
      items={items}
      getRowType={getRowType}
      renderRow={renderCourseItem}
      header={
        <>
          <Greeting />
          <NextCard />
          <View role="radiogroup" style={styles.levels}>
            {LEVELS.map((level) => (
              <LevelCard
                key={level}
                level={level}
                isSelected={level === shownLevel}
                onPress={() => setShownLevel(level)}
              />
            ))}
          </View>
          <View style={styles.listTitle}>
            <Text role="heading" preset="title">
              {t('home.listTitle', { name: t(`level.${shownLevel}.name`) })}
            </Text>
            <Text preset="secondary" color="textSecondary">
              {t(`level.${shownLevel}.grades`)}
            </Text>
          </View>
        </>
      }
    />
  );
}

/** The level cards switch only the list; it returns to `currentLevel` when that setting changes. */
export function HomeScreen(): ReactElement {
  const currentLevel = useSetting('currentLevel');
  return <HomeContent key={currentLevel} initialLevel={currentLevel} />;
}

const useStyles = createStylesHook(({ isLargeText }) => ({
  levels: { flexDirection: isLargeText ? 'column' : 'row', gap: 8 },
  listTitle: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 4,
    paddingTop: 4,
  },
}));
