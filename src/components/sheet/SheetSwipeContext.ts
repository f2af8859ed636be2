import { createContext } from 'react';
import type { PanGesture } from 'react-native-gesture-handler';

/** The horizontal gesture around a sheet, which yields to a tab block that scrolls. */
export const SheetSwipeContext = createContext<PanGesture | undefined>(
  undefined,
);
