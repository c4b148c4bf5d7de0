import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTabInsets } from '@/hooks/useTabInsets';

import { Screen, ScreenBody } from './Screen';
import { Text } from './Text';

export function TabTitle({ children }: { children: string }): ReactElement {
  return (
    <Text role="heading" preset="screenTitle" style={styles.title}>
      {children}
    </Text>
  );
}

/** A tab whose content is a short column of cards. */
export function TabPage({ title, children }: { title: string; children: ReactNode }): ReactElement {
  const { contentPadding } = useTabInsets();
  return (
    <Screen>
      <ScreenBody contentContainerStyle={{ paddingBottom: contentPadding }}>
        <TabTitle>{title}</TabTitle>
        {children}
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ title: { paddingHorizontal: 4, paddingTop: 4 } });
