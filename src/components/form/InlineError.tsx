import type { ParseKeys } from 'i18next';
import { useContext, useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { ErrorScrollContext } from './ErrorScrollContext';

type Props = {
  /** An i18n key, as the form schemas give in their messages. */
  errorKey?: string;
};

export function InlineError({ errorKey }: Props): ReactNode {
  const { t } = useTranslation();
  const errorScroll = useContext(ErrorScrollContext);
  const viewRef = useRef<View>(null);
  const message = errorKey && t(errorKey as ParseKeys);

  useEffect(() => {
    if (errorKey && viewRef.current) errorScroll?.scrollToError(viewRef.current);
  }, [errorKey, errorScroll]);

  useEffect(() => {
    // iOS does not implement aria-live.
    if (message && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
    }
  }, [message]);

  if (!message) return null;
  return (
    <View ref={viewRef} accessible role="alert" aria-live="polite" style={styles.error}>
      <Icon name="alert-circle" size={16} color="error" />
      <AppText variant="captionStrong" color="error" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  message: { flex: 1 },
});
