import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BLANK } from '@/content/types';
import { joinWords } from '@/domain/lineBreaking';
import { createStylesHook } from '@/hooks/useTheme';
import { t } from '@/i18n';

import { Emphasis, Text } from '../Text';

interface BlankSentenceProps {
  sentence: string;
  /** Fills the blank. Null while the answer must stay hidden. */
  answer: string | null;
  preset: 'question' | 'title';
}

function FilledSentence({
  sentence,
  answer,
  preset,
}: BlankSentenceProps & { answer: string }): ReactElement {
  const text = sentence.replace(BLANK, answer);
  const start = sentence.indexOf(BLANK);
  const end = start + answer.length;
  return (
    <Text preset={preset} accessibilityLabel={text}>
      {joinWords(text, { start: 0, end: start })}
      <Emphasis color="success">{joinWords(text, { start, end })}</Emphasis>
      {joinWords(text, { start: end, end: text.length })}
    </Text>
  );
}

/** The blank has a fixed width, so that it does not disclose the answer's length. */
export function BlankSentence({ sentence, answer, preset }: BlankSentenceProps): ReactElement {
  const styles = useStyles();
  if (answer !== null)
    return <FilledSentence sentence={sentence} answer={answer} preset={preset} />;

  return (
    <View accessible aria-label={sentence.replace(BLANK, t('solve.blank'))} style={styles.words}>
      {sentence.split(' ').map((word, index) => {
        const [before, after] = word.split(BLANK);
        return (
          <View key={index} style={styles.word}>
            {before ? <Text preset={preset}>{before}</Text> : null}
            {after !== undefined && <View style={[styles.blank, styles[preset]]} />}
            {after ? <Text preset={preset}>{after}</Text> : null}
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, textStyles }) => ({
  words: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  word: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap' },
  blank: {
    marginHorizontal: 2,
    borderRadius: 8,
    borderBottomWidth: 2,
    borderBottomColor: colors.primary,
    backgroundColor: colors.border,
  },
  question: { width: 88, height: textStyles.question.lineHeight },
  title: { width: 64, height: textStyles.title.lineHeight },
}));
