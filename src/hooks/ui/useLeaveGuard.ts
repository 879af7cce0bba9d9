import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useCallback, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

/** While `isEnabled`, holds back any removal of the screen (header, swipe or system Back) until confirmed. */
export function useLeaveGuard(isEnabled: boolean, onBlocked?: (cancelLeave: () => void) => void) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isLeaveAllowed = useRef(false);
  const cancelLeave = () => setBlockedAction(null);

  usePreventRemove(isEnabled, ({ data }) => {
    if (isLeaveAllowed.current) {
      navigation.dispatch(data.action);
    } else {
      Keyboard.dismiss();
      setBlockedAction(data.action);
      onBlocked?.(cancelLeave);
    }
  });

  /** Lets every later navigation through without confirmation. */
  const allowLeave = useCallback(() => {
    isLeaveAllowed.current = true;
  }, []);

  function confirmLeave() {
    allowLeave();
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return { isConfirming: blockedAction !== null, allowLeave, cancelLeave, confirmLeave };
}
