import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PublicUser } from '../../api/generated';
import { useSetSuspended } from '../../hooks/useSetSuspended';
import { AlertDialog } from '../AlertDialog';

type Props = { user: PublicUser; onClose: () => void };

export function SuspendDialog({ user, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const setSuspended = useSetSuspended();
  return (
    <AlertDialog
      isDestructive
      icon="pause-circle-outline"
      title={t('moderation.suspension.title', { name: user.displayName })}
      message={t('moderation.suspension.message')}
      confirmLabel={t('moderation.suspension.confirm')}
      onConfirm={() => setSuspended(user, true)}
      onClose={onClose}
    />
  );
}
