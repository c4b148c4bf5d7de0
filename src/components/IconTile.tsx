import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { RADIUS } from '@/constants/spacing';
import { createStylesHook } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';

export function IconTile({ name, color }: { name: IconName; color?: ColorName }): ReactElement {
  return (
    <View style={useStyles().tile}>
      <Icon name={name} size={19} color={color} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  tile: {
    width: 36,
    height: 36,
    borderRadius: RADIUS.tile,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceMuted,
  },
}));
