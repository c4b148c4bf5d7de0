import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS } from '@/constants/spacing';
import { createStylesHook } from '@/hooks/useTheme';

import { Divider } from './Card';

interface CardListRowProps {
  index: number;
  rowCount: number;
  children: ReactNode;
}

/** One row of a virtualized list. Together the rows look like a single card. */
export function CardListRow({ index, rowCount, children }: CardListRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.row, index === 0 && styles.first, index === rowCount - 1 && styles.last]}>
      {index > 0 && <Divider />}
      {children}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { backgroundColor: colors.surface },
  first: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: {
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
    overflow: 'hidden',
  },
}));
