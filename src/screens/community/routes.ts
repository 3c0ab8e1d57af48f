import { BlockedUsersScreen } from './BlockedUsersScreen';
import { PostDetailScreen } from './PostDetailScreen';
import { PublicProfileScreen } from './PublicProfileScreen';

export const communityScreens = {
  PostDetail: PostDetailScreen,
  PublicProfile: PublicProfileScreen,
  BlockedUsers: BlockedUsersScreen,
};
