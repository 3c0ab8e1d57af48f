import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRelationCommands } from './useRelationCommands';
import type { PublicUser } from '../../../api/generated';
import { UserRow } from '../../../components/community/UserRow';

type Props = { user: PublicUser };

export function BlockedUserRow({ user }: Props): ReactNode {
  const { t } = useTranslation();
  const { setBlocked } = useRelationCommands(user);
  return (
    <UserRow
      user={user}
      action={{ label: t('community.block.unblock'), onPress: () => setBlocked(false) }}
    />
  );
}
