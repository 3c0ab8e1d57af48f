import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupImage } from './GroupImage';
import { useGroupMembership } from './useGroupMembership';
import { useGroupSubtitle } from './useGroupSubtitle';
import type { GroupResponse } from '../../../api/generated';
import { Button } from '../../../components/Button';
import { IconTile } from '../../../components/IconTile';
import { useLocalizedNames } from '../../../hooks/useLocalizedNames';
import { COVER_IMAGE_SIZE, CoverCard } from '../CoverCard';

type Props = { group: GroupResponse };

export function GroupHeader({ group }: Props): ReactNode {
  const { t } = useTranslation();
  const { getGroupName } = useLocalizedNames();
  const subtitle = useGroupSubtitle(group);
  const { isChanging, toggleMembership } = useGroupMembership(group);

  return (
    <CoverCard
      title={getGroupName(group)}
      subtitle={subtitle}
      image={
        <IconTile tone="primary" size={COVER_IMAGE_SIZE} isRound>
          <GroupImage group={group} size={40} />
        </IconTile>
      }
    >
      <Button
        label={t(group.isMember ? 'community.groups.leaveGroup' : 'community.groups.joinGroup')}
        variant={group.isMember ? 'secondary' : 'primary'}
        isLoading={isChanging}
        onPress={toggleMembership}
      />
    </CoverCard>
  );
}
