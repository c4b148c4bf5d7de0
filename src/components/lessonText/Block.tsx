import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS } from '@/constants/spacing';
import type { LessonBlock } from '@/content/types';
import { createStylesHook } from '@/hooks/useTheme';

import { JudgedExample } from './JudgedExample';
import { LessonTable } from './LessonTable';
import { TextRun } from './TextRun';

export const Block = memo(function Block({ block }: { block: LessonBlock }): ReactElement {
  const styles = useStyles();
  switch (block.kind) {
    case 'paragraph':
      return <TextRun range={block} preset="lessonBody" style={styles.paragraph} />;
    case 'heading':
      return (
        <View style={styles.heading}>
          <View style={styles.headingBar} />
          <TextRun range={block} preset="lessonHeading" isHeading style={styles.headingText} />
        </View>
      );
    case 'note':
      return <TextRun range={block} preset="lessonAside" style={styles.note} />;
    case 'listItem':
      return <TextRun range={block} preset="lessonAside" style={styles.listItem} />;
    case 'correctItem':
    case 'wrongItem':
      return <JudgedExample range={block} kind={block.kind} />;
    case 'table':
      return <LessonTable rows={block.rows} />;
  }
});

const useStyles = createStylesHook(({ colors }) => ({
  paragraph: { marginTop: 16 },
  heading: { flexDirection: 'row', gap: 8, marginTop: 24, marginBottom: -6 },
  headingBar: { width: 4, marginVertical: 3, borderRadius: 2, backgroundColor: colors.primary },
  headingText: { flex: 1 },
  note: {
    marginTop: 16,
    padding: 14,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.accentSurface,
  },
  listItem: {
    marginTop: 8,
    paddingHorizontal: 12,
    paddingVertical: 9,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.surfaceMuted,
  },
}));
