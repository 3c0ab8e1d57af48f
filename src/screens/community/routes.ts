import { PostComposerScreen } from './composer/PostComposerScreen';
import { GroupListScreen } from './groups/GroupListScreen';
import { GroupScreen } from './groups/GroupScreen';
import { PostDetailScreen } from './posts/PostDetailScreen';
import { BlockedUsersScreen } from './profiles/BlockedUsersScreen';
import { FollowListScreen } from './profiles/FollowListScreen';
import { PublicProfileScreen } from './profiles/PublicProfileScreen';

export const communityScreens = {
  PostDetail: PostDetailScreen,
  PostComposer: PostComposerScreen,
  Group: GroupScreen,
  GroupList: GroupListScreen,
  PublicProfile: PublicProfileScreen,
  FollowList: FollowListScreen,
  BlockedUsers: BlockedUsersScreen,
};
