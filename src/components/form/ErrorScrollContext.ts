import { createContext } from 'react';
import type { View } from 'react-native';

/** Null outside a FormScreen. The value changes with each submit. */
export const ErrorScrollContext = createContext<{ scrollToError(errorView: View): void } | null>(
  null,
);
