import { createContext, useContext, type ReactNode } from 'react';

export type ToastContent = {
  message: string;
  /** A confirmation, the default, gives way to the next toast. The other kinds are never cut short. */
  kind?: 'confirmation' | 'notice' | 'error';
  image?: ReactNode;
  action?: { label: string; onPress: () => void };
};

export const ShowToastContext = createContext<((toast: ToastContent) => void) | null>(null);

/** The height of the visible toast, or 0. */
export const ToastHeightContext = createContext(0);

export function useToast(): (toast: ToastContent) => void {
  const showToast = useContext(ShowToastContext);
  if (!showToast) throw new Error('useToast requires a ToastHost ancestor');
  return showToast;
}
