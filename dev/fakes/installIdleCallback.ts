/** React Native has requestIdleCallback. Node.js and Safari do not. */
export function installIdleCallback(): void {
  globalThis.requestIdleCallback ??= (callback) =>
    Number(setTimeout(() => callback({ didTimeout: false, timeRemaining: () => 0 })));
}
