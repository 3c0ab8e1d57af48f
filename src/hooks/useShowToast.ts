import { createContext, useContext, type ReactNode } from 'react';

export type ToastContent = {
  message: string;
  /** A confirmation, the default, is replaced by the next toast. Other kinds show in full. */
  kind?: 'confirmation' | 'notice' | 'error';
  image?: ReactNode;
  action?: { label: string; onPress: () => void };
};

export const ShowToastContext = createContext<((toast: ToastContent) => void) | null>(null);

/** The height of the visible toast, or 0. */
export const ToastHeightContext = createContext(0);

export function useShowToast(): (toast: ToastContent) => void {
  const showToast = useContext(ShowToastContext);
  if (!showToast) throw new Error('useShowToast requires a ToastHost ancestor');
  return showToast;
}
