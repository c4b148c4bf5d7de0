import type { ReactElement } from 'react';

import { RADIUS } from '@/constants/spacing';
import type { PointSummary } from '@/content/types';
import { createStylesHook } from '@/hooks/useTheme';
import { t } from '@/i18n';

import { ListRow, type ListRowProps } from './ListRow';
import { Text } from './Text';

const TILE_SIZE = 40;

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
        <Text preset="gridLabelBold" color="primaryText" isCentered style={styles.number}>
          {order}
        </Text>
      }
      {...props}
    />
  );
}

const useStyles = createStylesHook(({ colors, textStyles }) => ({
  number: {
    minWidth: TILE_SIZE,
    paddingVertical: (TILE_SIZE - textStyles.gridLabelBold.lineHeight) / 2,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.surfaceMuted,
  },
}));
