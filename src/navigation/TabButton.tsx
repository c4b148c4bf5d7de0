import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { TAB_ROLE, Touchable } from '@/components/Touchable';
import { RADIUS } from '@/constants/spacing';
import { createStylesHook } from '@/hooks/useTheme';
import { t } from '@/i18n';

import type { TabParamList } from './types';

const TAB_ICONS = {
  Home: 'home',
  Review: 'repeat',
  Weak: 'star',
  Records: 'calendar',
  Settings: 'settings',
} as const;

interface TabButtonProps {
  name: keyof TabParamList;
  isSelected: boolean;
  badgeCount: number;
  onSelect: (name: keyof TabParamList) => void;
}

export const TabButton = memo(function TabButton(props: TabButtonProps): ReactElement {
  const { name, isSelected, badgeCount, onSelect } = props;
  const styles = useStyles();
  const title = t(`tab.${name}`);
  const color = isSelected ? 'onPrimary' : 'textSecondary';
  return (
    <Touchable
      role={TAB_ROLE}
      aria-selected={isSelected}
      label={badgeCount > 0 ? t('tab.withBadge', { name: title, n: badgeCount }) : title}
      onPress={() => onSelect(name)}
      style={styles.tab}
    >
      <Icon
        name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
        size={22}
        color={color}
      />
      <Text preset="tabLabel" color={color}>
        {title}
      </Text>
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <Text preset="tabLabel" color="onPrimary" isCentered>
            {badgeCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  tab: { flex: 1, alignItems: 'center', gap: 1 },
  badge: {
    position: 'absolute',
    top: 0,
    left: '56%',
    minWidth: 20,
    paddingHorizontal: 4,
    paddingVertical: 1.5,
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    borderColor: colors.surface,
    backgroundColor: colors.badge,
  },
}));
