import without from 'lodash/without';
import { useCallback, useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { ToastContainer } from 'react-native-root-toast';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import {
  RegisterToastSlotContext,
  ShowToastContext,
  ToastHeightContext,
  ToastTopContext,
} from '../hooks/useShowToast';
import { useToastQueue } from '../hooks/useToastQueue';
import { createThemedStyles } from '../theme/ThemeContext';
import { radii, sizes, spacing } from '../theme/tokens';

type Props = { children: ReactNode };

const MAX_ACTION_WIDTH = 132;
/** At a larger scale, a one-word label no longer fits in MAX_ACTION_WIDTH. */
const MAX_ACTION_FONT_SCALE = 1.2;

export function ToastHost({ children }: Props): ReactNode {
  const styles = useStyles();
  const bottomInset = useSafeAreaInsets().bottom;
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const width = useWindowDimensions().width - 2 * spacing.lg;
  const { toast, showToast, dismissToast } = useToastQueue();
  const [slots, setSlots] = useState<{ bottom: number }[]>([]);
  const [toastHeight, setToastHeight] = useState<number>(sizes.control);
  const [actionWidth, setActionWidth] = useState<number>(sizes.touchTarget);
  const activeSlot = keyboardHeight === 0 ? slots.at(-1) : undefined;
  const bottom = activeSlot
    ? Math.max(activeSlot.bottom, bottomInset) + spacing.md
    : Math.max(bottomInset, keyboardHeight) + sizes.toastOffset;

  const registerSlot = useCallback((slotBottom: number) => {
    const slot = { bottom: slotBottom };
    setSlots((current) => [...current, slot]);
    return () => setSlots((current) => without(current, slot));
  }, []);

  return (
    <ShowToastContext value={showToast}>
      <RegisterToastSlotContext value={registerSlot}>
        <ToastTopContext value={toast ? bottom + toastHeight : 0}>
          <ToastHeightContext value={toast ? toastHeight : 0}>{children}</ToastHeightContext>
        </ToastTopContext>
      </RegisterToastSlotContext>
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
          <AppText
            variant="bodyStrong"
            color={toast.kind === 'error' ? 'onFill' : 'toastAction'}
            align="center"
            maxFontSizeMultiplier={MAX_ACTION_FONT_SCALE}
          >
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
    maxWidth: MAX_ACTION_WIDTH,
    paddingHorizontal: spacing.lg,
    justifyContent: 'center',
  },
}));
