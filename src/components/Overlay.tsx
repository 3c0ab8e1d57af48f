import { useEffect, type ReactNode } from 'react';
import { Keyboard, Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { FadeIn } from 'react-native-reanimated';

import { createThemedStyles } from '../theme/ThemeContext';

type Props = { onClose: () => void; children: ReactNode };

/** A dimmed modal layer, open while mounted. A tap outside or Android's back button closes it. */
export function Overlay({ onClose, children }: Props): ReactNode {
  const styles = useStyles();
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    // No native animation: iOS refuses to present a modal while another is still animating out.
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <GestureHandlerRootView style={styles.root}>
        <Animated.View entering={FadeIn.duration(150)} style={StyleSheet.absoluteFill}>
          <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={styles.backdrop} />
        </Animated.View>
        {children}
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  root: { flex: 1 },
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
}));
