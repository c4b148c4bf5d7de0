import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '@/i18n';

import { Mascot } from './art/Art';
import { EmphasizedText } from './EmphasizedText';
import { Text } from './Text';

/** The mascot above the app's name. */
export function Logo({
  mascotSize,
  caption,
}: {
  mascotSize: number;
  caption: string;
}): ReactElement {
  return (
    <View style={styles.logo}>
      <Mascot pose="greeting" size={mascotSize} />
      <EmphasizedText role="heading" preset="lessonTitle">
        {t('app.name')}
      </EmphasizedText>
      <Text color="textSecondary" isCentered>
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ logo: { alignItems: 'center', gap: 4, paddingBottom: 12 } });
