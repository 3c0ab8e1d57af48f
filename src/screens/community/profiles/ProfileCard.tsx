import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProfileCounts } from './ProfileCounts';
import { useRelationCommands } from './useRelationCommands';
import type { PublicProfile } from '../../../api/generated';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { SuspensionBanner } from '../../../components/community/SuspensionBanner';
import { UserAvatar } from '../../../components/community/UserAvatar';
import { joinDetails } from '../../../domain/text';
import { COVER_IMAGE_SIZE, CoverCard } from '../CoverCard';

type Props = { profile: PublicProfile };

export function ProfileCard({ profile }: Props): ReactNode {
  const { t } = useTranslation();
  const { isChanging, setFollowed, setBlocked } = useRelationCommands(profile);
  const { displayName, skillLevel, regionName, isOwn, isFollowed, isBlocked } = profile;

  return (
    <CoverCard
      title={displayName}
      subtitle={joinDetails([skillLevel && t(`common.skillLevels.${skillLevel}`), regionName])}
      image={<UserAvatar user={profile} size={COVER_IMAGE_SIZE} />}
    >
      <ProfileCounts profile={profile} />
      {profile.isSuspended && isOwn && <SuspensionBanner />}
      {profile.isSuspended && !isOwn && (
        <Banner
          tone="warning"
          icon="pause-circle-outline"
          message={t('community.profile.suspended')}
        />
      )}
      {isBlocked && (
        <Button
          variant="secondary"
          label={t('community.block.unblock')}
          isLoading={isChanging}
          onPress={() => setBlocked(false)}
        />
      )}
      {!isOwn && !isBlocked && (
        <Button
          variant={isFollowed ? 'secondary' : 'primary'}
          icon={isFollowed ? undefined : 'person-add-outline'}
          label={t(isFollowed ? 'community.profile.unfollow' : 'community.profile.follow')}
          isLoading={isChanging}
          onPress={() => setFollowed(!isFollowed)}
        />
      )}
    </CoverCard>
  );
}
