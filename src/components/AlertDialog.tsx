import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { AppText } from './AppText';
import { Button } from './Button';
import type { Glyph } from './Icon';
import { IconTile } from './IconTile';
import { Overlay } from './Overlay';
import { createThemedStyles } from '../theme/ThemeContext';
import { radii, spacing } from '../theme/tokens';

type Props = {
  icon: Glyph;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  /** Called before onConfirm, and on cancel. */
  onClose: () => void;
};

/** A question with two answers, open while mounted. */
export function AlertDialog({
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  function confirmAction(): void {
    onClose();
    onConfirm();
  }

  return (
    <Overlay onClose={onClose}>
      <View role="alertdialog" aria-label={title} style={styles.dialog}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <IconTile icon={icon} tone={isDestructive ? 'error' : 'primary'} size={64} isRound />
          <AppText role="heading" variant="heading" align="center">
            {title}
          </AppText>
          <AppText color="secondary" align="center">
            {message}
          </AppText>
        </ScrollView>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          onPress={confirmAction}
        />
        <Button label={cancelLabel ?? t('common.cancel')} variant="secondary" onPress={onClose} />
      </View>
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  dialog: {
    maxHeight: '88%',
    marginVertical: 'auto',
    marginHorizontal: spacing.xl,
    padding: spacing.xl,
    gap: spacing.sm,
    borderRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  content: { alignItems: 'center', gap: spacing.md, paddingBottom: spacing.lg },
}));
