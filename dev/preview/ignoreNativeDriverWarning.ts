/**
 * react-native-root-toast always requests the native animation driver. A browser has none, so
 * react-native-web animates in JavaScript and logs advice that applies only to a phone build.
 */
export function ignoreNativeDriverWarning(): void {
  const logWarning = console.warn;
  console.warn = (...values: unknown[]) => {
    if (!String(values[0]).startsWith('Animated: `useNativeDriver` is not supported')) {
      logWarning(...values);
    }
  };
}
