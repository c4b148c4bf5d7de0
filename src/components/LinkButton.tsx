import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface LinkButtonProps {
  label: string;
  icon?: IconName;
  onPress: () => void;
}

export function LinkButton({ label, icon, onPress }: LinkButtonProps): ReactElement {
  return (
    <Touchable label={label} onPress={onPress} style={styles.link}>
      {icon && <Icon name={icon} size={18} />}
      <Text preset="secondaryBold" color="primaryText" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-start', gap: 6 },
  label: { flexShrink: 1 },
});
