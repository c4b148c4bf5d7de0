import { t } from '@/i18n';
import type { TabParamList } from '@/navigation/types';

import { useRootNavigation } from './useRootNavigation';

/** Returns the label and handler of a button that leaves a result screen for `tabName`. */
export function useTabAction(tabName: Extract<keyof TabParamList, 'Home' | 'Review' | 'Weak'>): {
  label: string;
  onPress: () => void;
} {
  const navigation = useRootNavigation();
  return {
    label: t(`result.toTab.${tabName}`),
    onPress: () => navigation.popTo('Tabs', { screen: tabName }),
  };
}
