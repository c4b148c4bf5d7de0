import type { ReactElement } from 'react';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { RADIUS } from '@/constants/spacing';
import { createStylesHook, useTheme } from '@/hooks/useTheme';
import { t } from '@/i18n';

interface HighlighterToggleProps {
  isOn: boolean;
  onToggle: () => void;
}

export function HighlighterToggle({ isOn, onToggle }: HighlighterToggleProps): ReactElement {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const color = isOn ? 'text' : 'primaryText';
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      label={t('highlighter.toggle')}
      onPress={onToggle}
      style={[styles.toggle, isOn && styles.on]}
    >
      <Icon name={isOn ? 'brush' : 'brush-outline'} color={color} />
      {!isLargeText && (
        <Text preset="defaultBold" color={color}>
          {t('highlighter.toggle')}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: RADIUS.button,
    borderWidth: 1.5,
    borderColor: colors.border,
  },
  on: { borderColor: colors.highlight, backgroundColor: colors.highlight },
}));
