import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS } from '@/constants/spacing';
import type { PointSummary } from '@/content/types';
import { createStylesHook } from '@/hooks/useTheme';
import { t } from '@/i18n';

import { ListRow, type ListRowProps } from './ListRow';
import { Text } from './Text';

interface PointRowProps extends Pick<ListRowProps, 'detail' | 'trailing' | 'action' | 'onPress'> {
  point: PointSummary;
  /** Read by screen readers in place of `detail` and `trailing`. */
  statusLabel?: string;
}

export function PointRow({ point, statusLabel, ...props }: PointRowProps): ReactElement {
  const styles = useStyles();
  const { order, title, meaningJa } = point;
  const label = t('common.pointLabel', { order, title, meaningJa });
  return (
    <ListRow
      label={statusLabel ? `${label}、${statusLabel}` : label}
      title={title}
      subtitle={meaningJa}
      leading={
        <View style={styles.number}>
          <Text preset="gridLabelBold" color="primaryText">
            {order}
          </Text>
        </View>
      }
      {...props}
    />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  number: {
    minWidth: 40,
    height: 40,
    borderRadius: RADIUS.tile,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceMuted,
  },
}));
