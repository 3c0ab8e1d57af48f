import { createContext } from 'react';
import type { View } from 'react-native';

/** Scrolls down until the view is clear of the footer. Null outside a FormScreen. */
export const ScrollIntoViewContext = createContext<((view: View) => void) | null>(null);
