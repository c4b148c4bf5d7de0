import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { RADIUS } from '@/constants/spacing';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children' | 'style'> {
  icon: IconName;
  color?: ColorName;
  background?: ColorName;
}

export function IconButton({
  icon,
  color = 'text',
  background,
  ...props
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      style={[
        styles.button,
        background && { backgroundColor: colors[background] },
        props.disabled && styles.disabled,
      ]}
      {...props}
    >
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: RADIUS.pill },
  disabled: { opacity: 0.3 },
});
