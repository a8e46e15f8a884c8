import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef, useState, type ReactNode } from 'react';
import { Dialog } from './dialog';
import { navigateBack } from './navigate-back';

export interface LeaveRequest {
  confirm: () => void;
  cancel: () => void;
}

interface LeaveGuard {
  /** Set while a back gesture, the Android back button or Cancel waits for the user's answer. */
  request: LeaveRequest | null;
  /** Goes back without asking, as after a save. */
  leaveScreen: () => void;
}

export function useLeaveGuard(hasUnsavedChanges: boolean): LeaveGuard {
  const navigation = useNavigation();
  const isLeaveAllowed = useRef(false);
  const [request, setRequest] = useState<LeaveRequest | null>(null);

  usePreventRemove(hasUnsavedChanges, ({ data: { action } }) => {
    const cancel = (): void => setRequest(null);
    const confirm = (): void => {
      setRequest(null);
      navigation.dispatch(action);
    };
    if (isLeaveAllowed.current) confirm();
    else setRequest({ confirm, cancel });
  });

  function leaveScreen(): void {
    isLeaveAllowed.current = true;
    navigateBack();
  }

  return { request, leaveScreen };
}

export function DiscardChangesDialog({ request }: { request: LeaveRequest | null }): ReactNode {
  if (request === null) return null;
  return (
    <Dialog
      title="Discard your changes?"
      message="What you entered here hasn't been saved."
      confirmAction={{ label: 'Discard', onPress: request.confirm }}
      isDestructive
      cancelLabel="Keep editing"
      onCancel={request.cancel}
    />
  );
}
