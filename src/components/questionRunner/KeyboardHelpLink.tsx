import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform } from 'react-native';

import { Dialog } from '../Dialog';
import { LinkButton } from '../LinkButton';
import { Text } from '../Text';

export function KeyboardHelpLink(): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function openHelp(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <LinkButton icon="globe-outline" label={t('solve.keyboardLink')} onPress={openHelp} />
      {isOpen && (
        <Dialog
          title={t('solve.keyboardTitle')}
          dismissLabel={t('common.close')}
          onDismiss={() => setIsOpen(false)}
        >
          <Text preset="explanation">
            {t(Platform.OS === 'ios' ? 'solve.keyboardIos' : 'solve.keyboardAndroid')}
          </Text>
        </Dialog>
      )}
    </>
  );
}
