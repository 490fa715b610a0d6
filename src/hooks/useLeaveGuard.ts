import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

export interface LeaveGuard {
  isAsking: boolean;
  cancelLeave: () => void;
  confirmLeave: () => void;
  /** Runs `navigate` with no question, once the input is saved. */
  leaveWithoutAsking: (navigate: () => void) => void;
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

  function leaveWithoutAsking(navigate: () => void): void {
    discardDraft();
    isLeavingRef.current = true;
    setBlockedAction(null);
    navigate();
  }

  return {
    isAsking: blockedAction !== null,
    cancelLeave: () => setBlockedAction(null),
    confirmLeave: () => leaveWithoutAsking(() => blockedAction && navigation.dispatch(blockedAction)),
    leaveWithoutAsking,
  };
}
