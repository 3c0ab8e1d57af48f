import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BlockDialog } from './BlockDialog';
import { ProfileBadges } from './ProfileBadges';
import { ProfileCard } from './ProfileCard';
import { SuspensionButton } from './SuspensionButton';
import MagnifierImage from '../../../../assets/illustrations/magnifier.svg';
import SeedlingImage from '../../../../assets/illustrations/seedling.svg';
import { api } from '../../../api/generated';
import { Banner } from '../../../components/Banner';
import { PostSkeleton } from '../../../components/community/PostSkeleton';
import { IconButton } from '../../../components/IconButton';
import { LoadError } from '../../../components/LoadError';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import { StackHeader } from '../../../components/StackHeader';
import { StateMessage } from '../../../components/StateMessage';
import { PostFeed } from '../feed/PostFeed';

type Props = StaticScreenProps<{ userId: string }>;

export function PublicProfileScreen({ route }: Props): ReactNode {
  const { t } = useTranslation();
  const { userId } = route.params;
  const { currentData, error, refetch } = api.useGetPublicProfileQuery(
    { id: userId },
    { refetchOnMountOrArgChange: true },
  );
  const [isConfirmingBlock, setIsConfirmingBlock] = useState(false);
  const isUnavailable = error?.code === 'user_not_found';
  const profile = isUnavailable ? undefined : currentData;

  function renderPlaceholder(): ReactNode {
    if (isUnavailable)
      return (
        <StateMessage illustration={MagnifierImage} title={t('community.profile.unavailable')} />
      );
    return error ? <LoadError error={error} onRetry={refetch} /> : <PostSkeleton />;
  }

  return (
    <Screen>
      <StackHeader
        title={t('community.profile.title')}
        actions={
          profile &&
          !profile.isOwn &&
          !profile.isBlocked && (
            <IconButton
              icon="ban-outline"
              label={t('community.block.action', { name: profile.displayName })}
              onPress={() => setIsConfirmingBlock(true)}
            />
          )
        }
      />
      {profile ? (
        <PostFeed
          // After an unblock, the posts load at once instead of waiting behind the pill.
          key={String(profile.isBlocked)}
          authorId={userId}
          header={
            <>
              <ProfileCard profile={profile} />
              <SuspensionButton profile={profile} />
              <ProfileBadges badges={profile.badges} />
            </>
          }
          emptyState={
            profile.isBlocked ? (
              <Banner
                tone="neutral"
                icon="ban-outline"
                message={t('community.block.profileNotice')}
              />
            ) : (
              <StateMessage illustration={SeedlingImage} title={t('community.feed.noPosts')} />
            )
          }
        />
      ) : (
        <ScrollContent>{renderPlaceholder()}</ScrollContent>
      )}
      {profile && isConfirmingBlock && (
        <BlockDialog user={profile} onClose={() => setIsConfirmingBlock(false)} />
      )}
    </Screen>
  );
}
