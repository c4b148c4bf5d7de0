import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS } from '@/constants/spacing';
import { createStylesHook } from '@/hooks/useTheme';

import { Icon } from './Icon';

/** The mark of a mastered point: a white star on a gold disc. */
export function GoldStar({ size = 22 }: { size?: number }): ReactElement {
  return (
    <View testID="gold-star" style={[useStyles().disc, { width: size, height: size }]}>
      <Icon name="star" size={Math.round(size * 0.62)} color="onPrimary" />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  disc: {
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.gold,
  },
}));
