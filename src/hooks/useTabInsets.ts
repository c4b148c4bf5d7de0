import { PAGE_MARGIN, TAB_BAR_HEIGHT } from '@/constants/spacing';

import { useBottomInset } from './useBottomInset';

export interface TabInsets {
  /** Distance from the bottom of the window to the floating tab bar. */
  barOffset: number;
  /** Padding that lets a tab's last row scroll clear of the bar. */
  contentPadding: number;
}

export function useTabInsets(): TabInsets {
  const barOffset = useBottomInset();
  return { barOffset, contentPadding: barOffset + TAB_BAR_HEIGHT + PAGE_MARGIN };
}
