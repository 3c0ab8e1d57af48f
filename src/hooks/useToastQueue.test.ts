import { act, renderHook } from '@testing-library/react-native';

import type { ToastContent } from './useShowToast';
import { useToastQueue } from './useToastQueue';

/** Returns the message that shows once the interrupting confirmation has ended. */
function interruptToast(kind: ToastContent['kind'], visibleDurationMs: number) {
  const { result } = renderHook(useToastQueue);
  act(() => result.current.showToast({ kind, message: 'First' }));
  act(() => jest.advanceTimersByTime(visibleDurationMs));
  act(() => result.current.showToast({ message: 'Saved' }));
  act(() => result.current.dismissToast());
  return result.current.toast?.message;
}

it('ends an interrupted notice that has been seen', () => {
  expect(interruptToast('notice', 2_000)).toBeUndefined();
});

it('repeats a notice that was interrupted at once', () => {
  expect(interruptToast('notice', 100)).toBe('First');
});

it('repeats an interrupted error', () => {
  expect(interruptToast('error', 2_000)).toBe('First');
});

it('keeps a toast that has not rendered yet when the previous one expires', () => {
  const { result } = renderHook(useToastQueue);
  act(() => result.current.showToast({ message: 'First' }));

  act(() => {
    result.current.showToast({ message: 'Second' });
    jest.runOnlyPendingTimers();
  });

  expect(result.current.toast?.message).toBe('Second');
});
