import type { ReactElement } from 'react';

import { useClip } from '@/hooks/useClip';
import { t } from '@/i18n';

import { IconButton } from '../IconButton';

export function QuestionAudioButton({ clipId }: { clipId: string }): ReactElement {
  const { isPlaying, play } = useClip(clipId);
  return (
    <IconButton
      label={t('feedback.play')}
      aria-selected={isPlaying}
      icon="volume-high"
      color={isPlaying ? 'onPrimary' : 'primaryText'}
      background={isPlaying ? 'primary' : 'surfaceMuted'}
      onPress={() => play()}
    />
  );
}
