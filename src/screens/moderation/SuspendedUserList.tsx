import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StaleListBanner } from './StaleListBanner';
import SeedlingImage from '../../../assets/illustrations/seedling.svg';
import { UserRow } from '../../components/community/UserRow';
import { ListIntroduction } from '../../components/ListIntroduction';
import { PagedList } from '../../components/PagedList';
import { StateMessage } from '../../components/StateMessage';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useSetSuspended } from '../../hooks/useSetSuspended';

export function SuspendedUserList(): ReactNode {
  const { t } = useTranslation();
  const setSuspended = useSetSuspended();
  const users = usePagedQuery('listSuspendedUsers', {}, { tag: 'moderation' });

  return (
    <PagedList
      query={users}
      header={
        <>
          <StaleListBanner query={users} />
          {Boolean(users.items?.length) && (
            <ListIntroduction
              icon="pause-circle-outline"
              message={t('moderation.suspension.listMessage')}
            />
          )}
        </>
      }
      renderItem={(user) => (
        <UserRow
          user={user}
          action={{
            label: t('moderation.suspension.lift'),
            onPress: () => setSuspended(user, false),
          }}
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
