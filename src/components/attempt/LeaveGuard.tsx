import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { t } from '@/i18n';

import { Dialog } from '../Dialog';

export interface LeaveGuardProps {
  isEnabled?: boolean;
  /** If given, confirming calls it to show a result instead of leaving the screen. */
  onFinishEarly?: () => void;
}

/** Asks for confirmation before the close button or Android's back leaves an attempt. */
export function LeaveGuard({
  isEnabled = true,
  onFinishEarly,
}: LeaveGuardProps): ReactElement | null {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isEnabled, ({ data }) => {
    Keyboard.dismiss();
    setPendingAction(data.action);
  });
  if (!pendingAction) return null;

  const variant = onFinishEarly ? 'finishEarly' : 'discard';
  const confirmLeave = (): void => {
    setPendingAction(null);
    if (onFinishEarly) onFinishEarly();
    else navigation.dispatch(pendingAction);
  };
  return (
    <Dialog
      title={t(`leave.${variant}.title`)}
      message={t(`leave.${variant}.message`)}
      confirmAction={{ label: t(`leave.${variant}.confirm`), onPress: confirmLeave }}
      dismissLabel={t('leave.cancel')}
      onDismiss={() => setPendingAction(null)}
    />
  );
}
