import { useState, type ReactElement } from 'react';

import { RowsCard } from '@/components/Card';
import { Dialog } from '@/components/Dialog';
import { Icon } from '@/components/Icon';
import { TileRow } from '@/components/TileRow';
import { Touchable } from '@/components/Touchable';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useStores } from '@/hooks/useStores';
import { t } from '@/i18n';
import { resetAppStores } from '@/stores/appStores';

import { SettingsSection } from './SettingsSection';

export function OtherSection(): ReactElement {
  const navigation = useRootNavigation();
  const stores = useStores();
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);

  function confirmReset(): void {
    setIsConfirmingReset(false);
    void resetAppStores(stores);
  }

  return (
    <SettingsSection title={t('settings.other')}>
      <RowsCard>
        <Touchable label={t('about.title')} onPress={() => navigation.navigate('About')}>
          <TileRow icon="information-circle" label={t('about.title')}>
            <Icon name="chevron-forward" color="textSecondary" />
          </TileRow>
        </Touchable>
        <Touchable label={t('settings.reset')} onPress={() => setIsConfirmingReset(true)}>
          <TileRow icon="trash" color="error" label={t('settings.reset')} />
        </Touchable>
      </RowsCard>
      {isConfirmingReset && (
        <Dialog
          title={t('settings.resetTitle')}
          message={t('settings.resetMessage')}
          confirmAction={{
            label: t('settings.resetConfirm'),
            variant: 'destructive',
            onPress: confirmReset,
          }}
          dismissLabel={t('common.cancel')}
          onDismiss={() => setIsConfirmingReset(false)}
        />
      )}
    </SettingsSection>
  );
}
