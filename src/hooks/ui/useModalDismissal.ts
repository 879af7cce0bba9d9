import { useState } from 'react';
import { Platform } from 'react-native';

export interface DismissalProps {
  isVisible?: boolean;
  /** iOS only: called once the modal has left the screen after `isVisible` became false. */
  onDismiss?: () => void;
}

/**
 * Until a modal has been dismissed, iOS can neither present another view controller in its place nor
 * dismiss the modal under it. There, `runAfterDismissal` first hides the modal that has `dismissalProps`.
 * Its `action` must unmount that modal and this hook's component.
 */
export function useModalDismissal() {
  const [pendingAction, setPendingAction] = useState<() => void>();

  function runAfterDismissal(action: () => void) {
    if (Platform.OS === 'ios') setPendingAction(() => action);
    else action();
  }

  const dismissalProps: DismissalProps = { isVisible: !pendingAction, onDismiss: pendingAction };
  return { dismissalProps, runAfterDismissal };
}
