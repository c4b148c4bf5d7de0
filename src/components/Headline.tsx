import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';

interface HeadlineProps {
  art: ReactNode;
  title: ReactNode;
  caption: string;
}

/** The centered picture, title and caption at the top of an intro or result screen. */
export function Headline({ art, title, caption }: HeadlineProps): ReactElement {
  return (
    <View style={styles.headline}>
      {art}
      <Text role="heading" preset="screenTitle" isCentered style={styles.title}>
        {title}
      </Text>
      <Text color="textSecondary" isCentered>
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { alignItems: 'center', gap: 4, paddingBottom: 4 },
  title: { marginTop: 4 },
});
