import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AlertDialog } from '../AlertDialog';

type DiscardGuard = {
  /** Render this in the form. */
  discardDialog: ReactNode;
  /** Goes back without the question, after a save. */
  closeForm(): void;
  /** Like closeForm, for a form that leaves by another navigation action. */
  closeFormWith(action: NavigationAction): void;
};

/** Asks before any way of leaving the screen discards unsaved input. */
export function useDiscardGuard(hasUnsavedInput: boolean): DiscardGuard {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isClosing = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  usePreventRemove(hasUnsavedInput, ({ data: { action } }) => {
    if (isClosing.current) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  return {
    discardDialog: blockedAction && (
      <AlertDialog
        icon="create-outline"
        isDestructive
        title={t('common.discard.title')}
        message={t('common.discard.message')}
        confirmLabel={t('common.discard.confirm')}
        cancelLabel={t('common.discard.cancel')}
        onConfirm={() => navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(undefined)}
      />
    ),
    closeForm() {
      isClosing.current = true;
      navigation.goBack();
    },
    closeFormWith(action) {
      isClosing.current = true;
      navigation.dispatch(action);
    },
  };
}
