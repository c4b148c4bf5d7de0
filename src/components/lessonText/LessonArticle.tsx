import type { ReactElement, ReactNode } from 'react';

import type { Lesson } from '@/content/types';
import { useIncrementalCount } from '@/hooks/useIncrementalCount';

import { ScreenBody } from '../Screen';
import { FieldCard, type HighlighterMode } from './FieldCard';
import { TitleBlock } from './TitleBlock';

interface LessonArticleProps {
  lesson: Lesson;
  highlighterMode: HighlighterMode;
  footer?: ReactNode;
}

/** The Read page. 解説 fills the first screenful; 使い方 mounts one block per frame after it. */
export function LessonArticle({
  lesson,
  highlighterMode,
  footer,
}: LessonArticleProps): ReactElement {
  const usageBlockCount = useIncrementalCount(lesson.usage.blocks.length);
  const isComplete = usageBlockCount === lesson.usage.blocks.length;
  const cardProps = { lesson, highlighterMode };
  return (
    <ScreenBody testID={isComplete ? 'lesson-article-complete' : undefined}>
      <TitleBlock lesson={lesson} />
      <FieldCard {...cardProps} field="explanation" blockCount={lesson.explanation.blocks.length} />
      {usageBlockCount > 0 && (
        <FieldCard {...cardProps} field="usage" blockCount={usageBlockCount} />
      )}
      {isComplete && footer}
    </ScreenBody>
  );
}
