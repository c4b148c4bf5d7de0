import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS } from '@/constants/spacing';
import type { TextRange } from '@/domain/types';
import { createStylesHook } from '@/hooks/useTheme';
import { t } from '@/i18n';

import { Icon } from '../Icon';
import { useLessonField } from './fieldContext';
import { TextRun } from './TextRun';

/** A Japanese translation or remark in parentheses, after the end of a Korean sentence. */
const TRAILING_GLOSS = /[.?!]（.+）$/;

interface JudgedExampleProps {
  range: TextRange;
  kind: 'correctItem' | 'wrongItem';
}

/** One half of a ×/○ pair: the mark, the Korean sentence, and its gloss on a line below. */
export function JudgedExample({ range, kind }: JudgedExampleProps): ReactElement {
  const styles = useStyles();
  const { text } = useLessonField().lessonText;
  const sentenceEndIndex = text.slice(range.start, range.end).search(TRAILING_GLOSS);
  const glossStart = sentenceEndIndex === -1 ? range.end : range.start + sentenceEndIndex + 1;
  return (
    <View style={[styles.item, styles[kind]]}>
      <View style={styles.mark}>
        {kind === 'correctItem' ? (
          <View style={styles.circle} />
        ) : (
          <Icon name="close" size={22} color="error" />
        )}
      </View>
      <View style={styles.texts}>
        <TextRun
          range={{ start: range.start, end: glossStart }}
          preset="lessonBody"
          formatLabel={(sentence) => t(`read.${kind}`, { text: sentence })}
        />
        {glossStart < range.end && (
          <TextRun
            range={{ start: glossStart, end: range.end }}
            preset="tableLabel"
            color="textSecondary"
            style={styles.gloss}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, textStyles }) => ({
  item: { flexDirection: 'row', gap: 6, padding: 10, borderRadius: RADIUS.tile },
  correctItem: { marginTop: 4, backgroundColor: colors.successSurface },
  wrongItem: { marginTop: 12, backgroundColor: colors.errorSurface },
  mark: {
    width: 22,
    height: textStyles.lessonBody.lineHeight,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: { width: 15, height: 15, borderRadius: 8, borderWidth: 2, borderColor: colors.success },
  texts: { flex: 1, gap: 2 },
  // The left half of a full-width parenthesis is blank.
  gloss: { rowGap: 0, marginLeft: -6 },
}));
