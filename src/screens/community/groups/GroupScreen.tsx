import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupHeader } from './GroupHeader';
import SeedlingImage from '../../../../assets/illustrations/seedling.svg';
import { api } from '../../../api/generated';
import { PostSkeleton } from '../../../components/community/PostSkeleton';
import { LoadError } from '../../../components/LoadError';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import { StackHeader } from '../../../components/StackHeader';
import { StateMessage } from '../../../components/StateMessage';
import { NewPostButton } from '../composer/NewPostButton';
import { PostFeed } from '../feed/PostFeed';

type Props = StaticScreenProps<{ groupId: string }>;

export function GroupScreen({ route }: Props): ReactNode {
  const { t } = useTranslation();
  const { groupId } = route.params;
  const { currentData: group, error, refetch } = api.useGetGroupQuery({ id: groupId });

  return (
    <Screen>
      <StackHeader title={t('community.groups.pageTitle')} />
      {group ? (
        <PostFeed
          groupId={groupId}
          header={<GroupHeader group={group} />}
          hasFloatingButton={group.isMember}
          emptyState={
            <StateMessage
              illustration={SeedlingImage}
              title={t('community.feed.noPosts')}
              message={t(
                group.isMember
                  ? 'community.groups.emptyForMember'
                  : 'community.groups.emptyForVisitor',
              )}
            />
          }
        />
      ) : (
        <ScrollContent>
          {error ? <LoadError error={error} onRetry={refetch} /> : <PostSkeleton />}
        </ScrollContent>
      )}
      {group?.isMember && <NewPostButton groupId={groupId} />}
    </Screen>
  );
}
