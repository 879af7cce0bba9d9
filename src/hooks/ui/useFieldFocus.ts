import { use, useRef, useState } from 'react';
import type { View } from 'react-native';
import { ScrollContainerContext } from '@/context/ScrollContainerContext';

/** Tracks a text input's focus and reports the view at `fieldRef` to the enclosing scroll container. */
export function useFieldFocus() {
  const scrollContainer = use(ScrollContainerContext);
  const fieldRef = useRef<View>(null);
  const [isFocused, setIsFocused] = useState(false);

  function handleFocus() {
    setIsFocused(true);
    scrollContainer?.setFocusedField(fieldRef.current);
  }

  function handleBlur() {
    setIsFocused(false);
    scrollContainer?.setFocusedField(null);
  }

  return { fieldRef, isFocused, handleFocus, handleBlur };
}
