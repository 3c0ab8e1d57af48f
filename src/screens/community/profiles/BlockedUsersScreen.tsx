import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BlockedUserRow } from './BlockedUserRow';
import SeedlingImage from '../../../../assets/illustrations/seedling.svg';
import { ListIntroduction } from '../../../components/ListIntroduction';
import { PagedList } from '../../../components/PagedList';
import { Screen } from '../../../components/Screen';
import { StackHeader } from '../../../components/StackHeader';
import { StateMessage } from '../../../components/StateMessage';
import { usePagedQuery } from '../../../hooks/usePagedQuery';

export function BlockedUsersScreen(): ReactNode {
  const { t } = useTranslation();
  const users = usePagedQuery('listBlockedUsers', {}, { tag: 'users' });
  return (
    <Screen>
      <StackHeader title={t('community.block.listTitle')} />
      <PagedList
        query={users}
        header={
          users.items?.length ? (
            <ListIntroduction icon="ban-outline" message={t('community.block.listMessage')} />
          ) : undefined
        }
        renderItem={(user) => <BlockedUserRow user={user} />}
        emptyState={
          <StateMessage
            illustration={SeedlingImage}
            title={t('community.block.emptyTitle')}
            message={t('community.block.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
