import type { ReactElement } from 'react';

import type { TextRange } from '@/domain/types';
import { useStores } from '@/hooks/useStores';
import { createStylesHook } from '@/hooks/useTheme';
import { t } from '@/i18n';

import { Dialog } from '../Dialog';
import { Text } from '../Text';
import { useLessonField } from './fieldContext';

interface DeleteHighlightDialogProps {
  range: TextRange;
  onClose: () => void;
}

export function DeleteHighlightDialog({
  range,
  onClose,
}: DeleteHighlightDialogProps): ReactElement {
  const styles = useStyles();
  const { highlightStore } = useStores();
  const { target, lessonText } = useLessonField();

  function deleteHighlight(): void {
    highlightStore.getState().clearHighlight(target, range);
    onClose();
  }

  return (
    <Dialog
      title={t('highlighter.deleteTitle')}
      confirmAction={{
        label: t('highlighter.delete'),
        variant: 'destructive',
        onPress: deleteHighlight,
      }}
      dismissLabel={t('common.cancel')}
      onDismiss={onClose}
    >
      <Text numberOfLines={3} style={styles.excerpt}>
        {lessonText.text.slice(range.start, range.end).replaceAll('\n', ' ')}
      </Text>
    </Dialog>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  excerpt: {
    alignSelf: 'center',
    paddingHorizontal: 8,
    borderRadius: 5,
    backgroundColor: colors.highlight,
  },
}));
