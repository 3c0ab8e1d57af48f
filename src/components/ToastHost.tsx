import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { ToastContainer } from 'react-native-root-toast';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { ShowToastContext, ToastHeightContext, type ToastContent } from '../hooks/useShowToast';
import { createThemedStyles } from '../theme/ThemeContext';
import { radii, sizes, spacing } from '../theme/tokens';

type Props = { children: ReactNode };

const CONFIRMATION_DURATION_MS = 2_500;
const NOTICE_DURATION_MS = 6_000;

function isConfirmation({ kind = 'confirmation' }: ToastContent): boolean {
  return kind === 'confirmation';
}

/** A confirmation answers the user's last tap, so it shows at once. Other kinds are queued. */
function enqueueToast(queue: ToastContent[], toast: ToastContent): ToastContent[] {
  const others = queue.filter(({ message }) => message !== toast.message);
  if (isConfirmation(toast)) return [toast, ...others.filter((item) => !isConfirmation(item))];
  return [...others.filter((item) => !isConfirmation(item) || item.action), toast];
}

export function ToastHost({ children }: Props): ReactNode {
  const styles = useStyles();
  const bottomInset = useSafeAreaInsets().bottom;
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const width = useWindowDimensions().width - 2 * spacing.lg;
  const [queue, setQueue] = useState<ToastContent[]>([]);
  const [toastHeight, setToastHeight] = useState<number>(sizes.control);
  const [actionWidth, setActionWidth] = useState<number>(sizes.touchTarget);
  const [toast] = queue;
  const bottom = Math.max(bottomInset, keyboardHeight) + sizes.toastOffset;

  const showToast = useCallback(
    (content: ToastContent) => setQueue((current) => enqueueToast(current, content)),
    [],
  );
  const dismissToast = useCallback(() => setQueue((current) => current.slice(1)), []);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const isBrief = isConfirmation(toast) && !toast.action;
    const timer = setTimeout(dismissToast, isBrief ? CONFIRMATION_DURATION_MS : NOTICE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, dismissToast]);

  return (
    <ShowToastContext value={showToast}>
      <ToastHeightContext value={toast ? toastHeight : 0}>{children}</ToastHeightContext>
      {toast && (
        <ToastContainer
          visible
          duration={0}
          opacity={1}
          shadow={false}
          hideOnPress={false}
          keyboardAvoiding={false}
          position={-bottom}
          onPress={dismissToast}
          containerStyle={[styles.container, toast.kind === 'error' && styles.error, { width }]}
        >
          <View
            onLayout={(event) => setToastHeight(event.nativeEvent.layout.height)}
            style={[styles.content, toast.action && { paddingRight: actionWidth }]}
          >
            {toast.image ?? (
              <Icon
                name={toast.kind === 'error' ? 'alert-circle' : 'checkmark-circle'}
                color="onFill"
              />
            )}
            <AppText variant="label" color="onFill" style={styles.message}>
              {toast.message}
            </AppText>
          </View>
        </ToastContainer>
      )}
      {/* ToastContainer is one accessible element: VoiceOver cannot focus a button inside it. */}
      {toast?.action && (
        <Touchable
          onPress={() => {
            dismissToast();
            toast.action?.onPress();
          }}
          onLayout={(event) => setActionWidth(event.nativeEvent.layout.width)}
          style={[styles.action, { bottom, height: toastHeight }]}
        >
          <AppText variant="bodyStrong" color={toast.kind === 'error' ? 'onFill' : 'toastAction'}>
            {toast.action.label}
          </AppText>
        </Touchable>
      )}
    </ShowToastContext>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    padding: 0,
    marginHorizontal: 0,
    borderRadius: radii.card,
    backgroundColor: colors.toast,
    boxShadow: `0 4px 16px ${colors.shadow}`,
  },
  error: { backgroundColor: colors.errorFill },
  content: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  message: { flex: 1, paddingVertical: spacing.md },
  action: {
    position: 'absolute',
    right: spacing.lg,
    paddingHorizontal: spacing.lg,
    justifyContent: 'center',
  },
}));
