import { useState, type ReactElement } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';

import { t } from '@/i18n';

import { Chip } from '../Chip';
import { CourseText } from '../CourseText';
import { Dialog } from '../Dialog';
import { LinkButton } from '../LinkButton';

export function KeyboardHelpLink(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const steps = t(Platform.OS === 'ios' ? 'solve.keyboardIos' : 'solve.keyboardAndroid', {
    returnObjects: true,
  });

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
          {steps.map((step, index) => (
            <View key={step} style={styles.step}>
              <Chip label={String(index + 1)} />
              <CourseText text={step} style={styles.stepText} />
            </View>
          ))}
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: 10 },
  stepText: { flex: 1 },
});
