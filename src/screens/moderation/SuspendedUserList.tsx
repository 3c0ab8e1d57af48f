import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import SeedlingImage from '../../../assets/illustrations/seedling.svg';
import { Chip } from '../../components/Chip';
import { UserRow } from '../../components/community/UserRow';
import { PagedList } from '../../components/PagedList';
import { StateMessage } from '../../components/StateMessage';
import { useModerationCommands } from '../../hooks/useModerationCommands';
import { usePagedQuery } from '../../hooks/usePagedQuery';

export function SuspendedUserList(): ReactNode {
  const { t } = useTranslation();
  const { setSuspended } = useModerationCommands();
  const users = usePagedQuery('listSuspendedUsers', {}, { tag: 'moderation' });

  return (
    <PagedList
      query={users}
      renderItem={(user) => (
        <UserRow
          user={user}
          trailing={
            <Chip
              label={t('moderation.suspension.lift')}
              onPress={() => setSuspended(user, false)}
            />
          }
        />
      )}
      emptyState={
        <StateMessage
          illustration={SeedlingImage}
          title={t('moderation.emptyTitles.suspended')}
          message={t('moderation.emptyMessages.suspended')}
        />
      }
    />
  );
}
