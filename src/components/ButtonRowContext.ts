import { createContext } from 'react';

/** True inside a ButtonRow, where each Button takes the height of the tallest. */
export const ButtonRowContext = createContext(false);
