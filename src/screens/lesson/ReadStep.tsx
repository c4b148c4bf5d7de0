import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { DoubleTapGuard } from '@/components/DoubleTapGuard';
import { LessonArticle } from '@/components/lessonText/LessonArticle';
import { ScreenFooter } from '@/components/Screen';
import { Text } from '@/components/Text';
import { CARD_GAP } from '@/constants/spacing';
import type { Lesson } from '@/content/types';
import { t } from '@/i18n';

import { ConfusablePoints } from './ConfusablePoints';
import { HighlighterToggle } from './HighlighterToggle';

export function ReadStep({ lesson, onNext }: { lesson: Lesson; onNext: () => void }): ReactElement {
  const [isHighlighterOn, setIsHighlighterOn] = useState(false);
  return (
    <>
      <LessonArticle
        lesson={lesson}
        highlighterMode={isHighlighterOn ? 'on' : 'off'}
        footer={<ConfusablePoints pointIds={lesson.confusableIds} />}
      />
      <ScreenFooter>
        {isHighlighterOn && (
          <Text preset="secondary" color="textSecondary" isCentered>
            {t('highlighter.hint')}
          </Text>
        )}
        <View style={styles.actions}>
          <HighlighterToggle
            isOn={isHighlighterOn}
            onToggle={() => setIsHighlighterOn(!isHighlighterOn)}
          />
          <Button
            label={t('lesson.toListen')}
            trailingIcon="arrow-forward"
            onPress={onNext}
            style={styles.next}
          />
        </View>
      </ScreenFooter>
      <DoubleTapGuard />
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: CARD_GAP },
  next: { flex: 1 },
});
