import { createContext, use, useEffect, useEffectEvent, useRef } from 'react';
import { Platform, View } from 'react-native';

export const MODAL_TEST_ID = 'native.modal';
export const DISMISSAL_MS = 300;

const ParentModalContext = createContext(null);

/**
 * React Native's own mock never calls `onDismiss`. This one does on iOS, after the animation. It also
 * reports a modal that closes together with the modal under it, where UIKit dismisses only the upper one.
 */
export default function Modal({ visible = true, onDismiss, onRequestClose, children }) {
  const isParentPresented = use(ParentModalContext);
  const isPresented = useRef(false);
  const notifyDismissed = useEffectEvent(() => onDismiss?.());
  const checkParentIsPresented = useEffectEvent(() => {
    if (Platform.OS === 'ios' && isParentPresented?.current === false) {
      console.error('a modal was closed together with the modal that presents it');
    }
  });

  // React runs the clean-ups of a removed tree from parent to child.
  useEffect(() => {
    if (!visible) return;
    isPresented.current = true;
    return () => {
      isPresented.current = false;
      checkParentIsPresented();
    };
  }, [visible]);

  useEffect(() => {
    if (visible || Platform.OS !== 'ios') return;
    const timeoutId = setTimeout(notifyDismissed, DISMISSAL_MS);
    return () => clearTimeout(timeoutId);
  }, [visible]);

  if (!visible) return null;
  return (
    <View testID={MODAL_TEST_ID} onRequestClose={onRequestClose}>
      <ParentModalContext value={isPresented}>{children}</ParentModalContext>
    </View>
  );
}
