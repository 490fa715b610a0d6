import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

export interface LeaveGuard {
  isDialogOpen: boolean;
  cancelLeave: () => void;
  confirmLeave: () => void;
  /** Runs `navigate` without the confirmation dialog, once the input is saved. */
  bypassGuard: (navigate: () => void) => void;
}

/** Intercepts the back button and the back gesture of a form. Render the result with LeaveDialog. */
export function useLeaveGuard(hasUnsavedInput: boolean, discardDraft: () => void): LeaveGuard {
  const navigation = useNavigation();
  const isLeavingRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedInput, ({ data: { action } }) => {
    if (isLeavingRef.current) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  function bypassGuard(navigate: () => void): void {
    discardDraft();
    isLeavingRef.current = true;
    setBlockedAction(null);
    navigate();
  }

  return {
    isDialogOpen: blockedAction !== null,
    cancelLeave: () => setBlockedAction(null),
    confirmLeave: () => bypassGuard(() => blockedAction && navigation.dispatch(blockedAction)),
    bypassGuard,
  };
}
