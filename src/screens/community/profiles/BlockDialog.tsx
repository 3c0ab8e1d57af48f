import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRelationCommands } from './useRelationCommands';
import type { PublicUser } from '../../../api/generated';
import { AlertDialog } from '../../../components/AlertDialog';

type Props = { user: PublicUser; onBlocked?: () => void; onClose: () => void };

export function BlockDialog({ user, onBlocked, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { setBlocked } = useRelationCommands(user);

  async function confirmBlock(): Promise<void> {
    if (await setBlocked(true)) onBlocked?.();
  }

  return (
    <AlertDialog
      isDestructive
      icon="ban-outline"
      title={t('community.block.title', { name: user.displayName })}
      message={t('community.block.message')}
      confirmLabel={t('community.block.confirm')}
      onConfirm={() => void confirmBlock()}
      onClose={onClose}
    />
  );
}
