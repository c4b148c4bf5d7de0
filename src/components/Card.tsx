import { Children, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { CARD_PADDING, RADIUS } from '@/constants/spacing';
import { createStylesHook } from '@/hooks/useTheme';

export function Card({ style, ...props }: ViewProps): ReactElement {
  return <View style={[useCardStyles().card, style]} {...props} />;
}

/** A card with a divider between its `children`, which bring their own padding. */
export function RowsCard({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card style={useCardStyles().rows}>
      {Children.map(children, (row, index) => (
        <>
          {index > 0 && row !== null && <Divider />}
          {row}
        </>
      ))}
    </Card>
  );
}

export function Divider(): ReactElement {
  return <View style={useCardStyles().divider} />;
}

export const useCardStyles = createStylesHook(({ colors }) => ({
  card: {
    padding: CARD_PADDING,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
    boxShadow: `0 4px 12px ${colors.shadow}`,
  },
  rows: { padding: 0 },
  divider: { height: 1, marginHorizontal: CARD_PADDING, backgroundColor: colors.border },
}));
