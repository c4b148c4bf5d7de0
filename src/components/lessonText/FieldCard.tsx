import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStore } from 'zustand';

import type { Lesson } from '@/content/types';
import type { LessonField } from '@/domain/types';
import { t } from '@/i18n';

import { Card } from '../Card';
import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { Text } from '../Text';
import { Block } from './Block';
import { createCharacterLocator } from './characterLocator';
import { LessonFieldContext, type LessonFieldState, type TraceState } from './fieldContext';
import { Highlighter } from './Highlighter';

/** `readOnly` also withholds the screen-reader actions that `off` keeps. */
export type HighlighterMode = 'on' | 'off' | 'readOnly';

const FIELD_ICONS: Record<LessonField, IconName> = { explanation: 'bulb', usage: 'construct' };

interface FieldCardProps {
  lesson: Lesson;
  field: LessonField;
  /** The number of leading blocks to mount. */
  blockCount: number;
  highlighterMode: HighlighterMode;
}

export const FieldCard = memo(function FieldCard(props: FieldCardProps): ReactElement {
  const { lesson, field, blockCount, highlighterMode } = props;
  const isReadOnly = highlighterMode === 'readOnly';
  const fieldContext = useMemo<LessonFieldState>(
    () => ({
      target: { pointId: lesson.pointId, field },
      lessonText: lesson[field],
      locator: createCharacterLocator(),
      traceStore: createStore<TraceState>(() => ({ tracedRange: null })),
      isReadOnly,
    }),
    [lesson, field, isReadOnly],
  );

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconTile name={FIELD_ICONS[field]} />
        <Text role="heading" preset="example">
          {t(`read.${field}`)}
        </Text>
      </View>
      <LessonFieldContext value={fieldContext}>
        <Highlighter isEnabled={highlighterMode === 'on'}>
          {lesson[field].blocks.slice(0, blockCount).map((block, index) => (
            <Block key={index} block={block} />
          ))}
        </Highlighter>
      </LessonFieldContext>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingBottom: 20 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 10 },
});
