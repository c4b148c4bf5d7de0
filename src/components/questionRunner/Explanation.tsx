import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useRootNavigation } from '@/hooks/useRootNavigation';
import { t } from '@/i18n';
import type { RunnerQuestion } from '@/stores/attemptPlan';

import { CourseText } from '../CourseText';
import { LinkButton } from '../LinkButton';

/** A question's explanation, and the link to its point's Read text. */
export function Explanation({ question }: { question: RunnerQuestion }): ReactElement {
  const navigation = useRootNavigation();
  return (
    <View>
      <CourseText text={question.explanation} preset="explanation" />
      <LinkButton
        icon="book-outline"
        label={t('feedback.readAgain')}
        onPress={() => navigation.navigate('PointReference', { pointId: question.pointId })}
      />
    </View>
  );
}
