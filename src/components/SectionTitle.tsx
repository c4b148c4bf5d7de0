import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from './Text';

export function SectionTitle({ children }: { children: string }): ReactElement {
  return (
    <Text role="heading" preset="title" style={styles.title}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ title: { paddingHorizontal: 4, paddingTop: 4 } });
