import { createContext } from 'react';
import type { View } from 'react-native';

interface ScrollContainer {
  scrollIntoView(view: View | null): void;
  /** The container keeps `field` visible until it is called with null. */
  setFocusedField(field: View | null): void;
}

export const ScrollContainerContext = createContext<ScrollContainer | null>(null);
