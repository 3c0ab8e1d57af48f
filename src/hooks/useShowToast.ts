import { createContext, useContext, type ReactNode } from 'react';

export type ToastContent = {
  message: string;
  /** A confirmation, the default, is replaced by the next toast. Other kinds are queued. */
  kind?: 'confirmation' | 'notice' | 'error';
  image?: ReactNode;
  action?: { label: string; onPress: () => void };
};

export const ShowToastContext = createContext<((toast: ToastContent) => void) | null>(null);

/** The height of the visible toast, or 0. */
export const ToastHeightContext = createContext(0);

/** The distance from the window's bottom edge to the top of the visible toast, or 0. */
export const ToastTopContext = createContext(0);

/**
 * Moves the toast to a slot that ends `bottom` above the window's bottom edge. Returns the function
 * that unregisters the slot.
 */
export const RegisterToastSlotContext = createContext<((bottom: number) => () => void) | null>(
  null,
);

export function useShowToast(): (toast: ToastContent) => void {
  const showToast = useContext(ShowToastContext);
  if (!showToast) throw new Error('useShowToast requires a ToastHost ancestor');
  return showToast;
}
