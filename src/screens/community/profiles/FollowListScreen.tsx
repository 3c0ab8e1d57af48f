import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import SeedlingImage from '../../../../assets/illustrations/seedling.svg';
import { UserRow } from '../../../components/community/UserRow';
import { PagedList } from '../../../components/PagedList';
import { Screen } from '../../../components/Screen';
import { StackHeader } from '../../../components/StackHeader';
import { StateMessage } from '../../../components/StateMessage';
import { usePagedQuery } from '../../../hooks/usePagedQuery';

type Props = StaticScreenProps<{ relation: keyof typeof ENDPOINT_NAMES }>;

const ENDPOINT_NAMES = { followers: 'listFollowers', following: 'listFollowedUsers' } as const;

export function FollowListScreen({ route }: Props): ReactNode {
  const { t } = useTranslation();
  const { relation } = route.params;
  const users = usePagedQuery(ENDPOINT_NAMES[relation], {}, { tag: 'users' });
  return (
    <Screen>
      <StackHeader title={t(`community.profile.counts.${relation}`)} />
      <PagedList
        query={users}
        renderItem={(user) => <UserRow user={user} />}
        emptyState={
          <StateMessage
            illustration={SeedlingImage}
            title={t('community.profile.nobodyYet')}
            message={t(`community.profile.emptyLists.${relation}`)}
          />
        }
      />
    </Screen>
  );
}
