import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE } from '@/constants/spacing';
import { t } from '@/i18n';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface ScreenHeaderProps {
  title?: string;
  action?: ReactNode;
  exitStyle?: 'close' | 'back';
}

export function ScreenHeader({
  title,
  action,
  exitStyle = 'close',
}: ScreenHeaderProps): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        label={t(`common.${exitStyle}`)}
        icon={exitStyle === 'close' ? 'close' : 'chevron-back'}
        onPress={() => navigation.goBack()}
      />
      {title !== undefined && (
        <Text role="heading" preset="headerTitle" isCentered style={styles.title}>
          {title}
        </Text>
      )}
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 8, paddingVertical: 2 },
  title: { flex: 1 },
  action: { width: MIN_TOUCH_SIZE },
});
