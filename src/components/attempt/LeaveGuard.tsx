import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { isLastQuestion, isResolved } from '@/domain/questionRun';
import { useAttemptStore } from '@/hooks/useAttempt';
import { t } from '@/i18n';

import { Dialog } from '../Dialog';

export interface LeaveGuardProps {
  isEnabled?: boolean;
  /** If given, confirming calls it to show a result instead of leaving the screen. */
  onFinishEarly?: () => void;
}

/**
 * Asks for confirmation before the close button or Android's back leaves an attempt. Once every
 * question is resolved, either one finishes the attempt instead, so that it counts.
 */
export function LeaveGuard({
  isEnabled = true,
  onFinishEarly,
}: LeaveGuardProps): ReactElement | null {
  const navigation = useNavigation();
  const attemptStore = useAttemptStore();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isEnabled, ({ data }) => {
    const { run, finishAttempt } = attemptStore.getState();
    Keyboard.dismiss();
    if (isLastQuestion(run) && isResolved(run.phase)) finishAttempt();
    else setPendingAction(data.action);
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
