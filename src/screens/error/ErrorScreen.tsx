import type { ReactElement } from 'react';

import { MascotMessage } from '@/components/MascotMessage';
import { Screen, ScreenBody } from '@/components/Screen';
import { t } from '@/i18n';

interface ErrorScreenProps {
  cause: 'unreadable' | 'newer' | 'render';
  onRetry: () => void;
}

export function ErrorScreen({ cause, onRetry }: ErrorScreenProps): ReactElement {
  return (
    <Screen>
      <ScreenBody>
        <MascotMessage
          pose="thinking"
          title={t(`error.${cause}.title`)}
          message={t(`error.${cause}.message`)}
          action={{ label: t('error.retry'), leadingIcon: 'refresh', onPress: onRetry }}
        />
      </ScreenBody>
    </Screen>
  );
}
