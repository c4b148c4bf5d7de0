import type { ReactElement } from 'react';

import { RowsCard } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { PointRow } from '@/components/PointRow';
import { SectionTitle } from '@/components/SectionTitle';
import { getPoint } from '@/content/course';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { t } from '@/i18n';

export function ConfusablePoints({ pointIds }: { pointIds: string[] }): ReactElement | null {
  const navigation = useRootNavigation();
  if (pointIds.length === 0) return null;
  return (
    <>
      <SectionTitle>{t('read.confusable')}</SectionTitle>
      <RowsCard>
        {pointIds.map((pointId) => (
          <PointRow
            key={pointId}
            point={getPoint(pointId)}
            trailing={<Icon name="chevron-forward" color="textSecondary" />}
            onPress={() => navigation.navigate('PointReference', { pointId })}
          />
        ))}
      </RowsCard>
    </>
  );
}
