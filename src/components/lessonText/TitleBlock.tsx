import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getPoint } from '@/content/course';
import type { Lesson } from '@/content/types';
import { t } from '@/i18n';

import { Chip } from '../Chip';
import { CourseText } from '../CourseText';
import { Text } from '../Text';

/** A longer title would wrap at the full size on a 320 dp screen. */
const MAX_FULL_SIZE_TITLE_LENGTH = 11;
/** A title that lists several forms breaks only after a comma. */
const SPACE_INSIDE_FORM = /([^,]) (?!\()/g;

export const TitleBlock = memo(function TitleBlock({ lesson }: { lesson: Lesson }): ReactElement {
  const { order, testGrades, title, meaningJa } = getPoint(lesson.pointId);
  return (
    <View style={styles.block}>
      <View style={styles.chips}>
        <Chip tone="surface" label={t('read.grade', { order, testGrades })} />
        <Chip tone="surface" label={t(`read.register.${lesson.speechRegister}`)} />
      </View>
      <CourseText
        role="heading"
        preset={title.length > MAX_FULL_SIZE_TITLE_LENGTH ? 'screenTitle' : 'lessonTitle'}
        isCentered
        text={title.replace(SPACE_INSIDE_FORM, '$1\u00A0')}
      />
      <Text preset="title" color="textSecondary" isCentered>
        {meaningJa}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  block: { gap: 4, paddingBottom: 8 },
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 6,
    marginBottom: 4,
  },
});
