import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CARD_GAP, PAGE_MARGIN } from '@/constants/spacing';
import { useBottomInset } from '@/hooks/useBottomInset';
import { createStylesHook } from '@/hooks/useTheme';

/** The page background, with its content clear of the status bar. */
export function Screen({ children }: { children: ReactNode }): ReactElement {
  const { top } = useSafeAreaInsets();
  return <View style={[useStyles().screen, { paddingTop: top }]}>{children}</View>;
}

/** A scrolling column of cards, with its end clear of the home indicator. */
export function ScreenBody({ contentContainerStyle, ...props }: ScrollViewProps): ReactElement {
  const paddingBottom = useSafeAreaInsets().bottom + PAGE_MARGIN;
  return (
    <ScrollView
      contentContainerStyle={[useStyles().body, { paddingBottom }, contentContainerStyle]}
      {...props}
    />
  );
}

/** The bar that holds a screen's main buttons. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactElement {
  const paddingBottom = useBottomInset();
  return <View style={[useStyles().footer, { paddingBottom }]}>{children}</View>;
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: {
    flex: 1,
    backgroundColor: colors.background,
    // The tab navigator toggles `pointerEvents` above this view; inheriting it repaints the page.
    pointerEvents: 'auto',
  },
  body: { flexGrow: 1, gap: CARD_GAP, paddingHorizontal: PAGE_MARGIN, paddingTop: 8 },
  footer: {
    gap: 8,
    paddingHorizontal: PAGE_MARGIN,
    paddingTop: CARD_GAP,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
