import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useCardStyles } from '@/components/Card';
import { CourseText } from '@/components/CourseText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { RADIUS } from '@/constants/spacing';
import type { Example } from '@/content/types';
import { useClip } from '@/hooks/useClip';
import { createStylesHook } from '@/hooks/useTheme';
import { t } from '@/i18n';

const FINAL_PUNCTUATION = /[.?!]$/;

interface ExampleCardProps {
  example: Example;
  number: number;
  rate: number;
}

export function ExampleCard({ example, number, rate }: ExampleCardProps): ReactElement {
  const styles = useStyles();
  const { isPlaying, play } = useClip(example.audioFile);
  const pronunciation = `[${example.pronunciation.replace(FINAL_PUNCTUATION, '')}]`;
  return (
    <Touchable
      label={t('listen.play', { n: number, ko: example.ko.text, ja: example.ja.text })}
      aria-selected={isPlaying}
      onPress={() => play(rate)}
      style={[useCardStyles().card, styles.card, isPlaying && styles.playingCard]}
    >
      <View style={styles.texts}>
        <CourseText {...example.ko} preset="example" />
        <CourseText text={pronunciation} preset="secondary" color="textSecondary" />
        <CourseText {...example.ja} style={styles.translation} />
      </View>
      <View style={[styles.playIcon, isPlaying && styles.playingIcon]}>
        <Icon
          name={isPlaying ? 'volume-high' : 'play'}
          size={22}
          color={isPlaying ? 'onPrimary' : 'primaryText'}
        />
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, isLargeText }) => ({
  card: {
    flexDirection: isLargeText ? 'column' : 'row',
    alignItems: isLargeText ? 'stretch' : 'center',
    gap: 8,
    paddingVertical: 12,
    paddingRight: 12,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  playingCard: { borderColor: colors.primary },
  texts: { flexGrow: 1, flexShrink: 1 },
  translation: { marginTop: 4 },
  playIcon: {
    minWidth: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceMuted,
  },
  playingIcon: { backgroundColor: colors.primary },
}));
