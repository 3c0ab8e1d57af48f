import { useCallback, useEffect, useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { ToastContent } from './useShowToast';

type ToastQueue = {
  /** The visible toast. */
  toast?: ToastContent;
  showToast: (toast: ToastContent) => void;
  dismissToast: () => void;
};

const CONFIRMATION_DURATION_MS = 2_500;
const NOTICE_DURATION_MS = 6_000;
/** A notice that was visible for this long does not return after a confirmation. */
const MIN_NOTICE_DURATION_MS = 1_000;

function isConfirmation({ kind = 'confirmation' }: ToastContent): boolean {
  return kind === 'confirmation';
}

/** A confirmation answers the user's last tap, so it shows at once. Other kinds are queued. */
function enqueueToast(queue: ToastContent[], toast: ToastContent): ToastContent[] {
  const others = queue.filter(({ message }) => message !== toast.message);
  if (isConfirmation(toast)) return [toast, ...others.filter((item) => !isConfirmation(item))];
  return [...others.filter((item) => !isConfirmation(item) || item.action), toast];
}

export function useToastQueue(): ToastQueue {
  const [queue, setQueue] = useState<ToastContent[]>([]);
  const [toast] = queue;
  const seenNotice = useRef<ToastContent>(undefined);

  const showToast = useCallback((content: ToastContent) => {
    const endedNotice = isConfirmation(content) ? seenNotice.current : undefined;
    setQueue((current) => enqueueToast(current, content).filter((item) => item !== endedNotice));
  }, []);
  // The queue's first toast can already be a newer one, which has not rendered yet.
  const dismissToast = useCallback(
    () => setQueue((current) => current.filter((item) => item !== toast)),
    [toast],
  );

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const isBrief = isConfirmation(toast) && !toast.action;
    const timer = setTimeout(dismissToast, isBrief ? CONFIRMATION_DURATION_MS : NOTICE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, dismissToast]);

  useEffect(() => {
    if (toast?.kind !== 'notice') return undefined;
    const timer = setTimeout(() => {
      seenNotice.current = toast;
    }, MIN_NOTICE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return { toast, showToast, dismissToast };
}
