import { randomUUID } from 'node:crypto';

import type {
  CommentResponse,
  GroupResponse,
  PostResponse,
  PublicProfile,
  PublicUser,
} from '../src/api/generated';
import type { QueuedPost } from '../src/domain/records';

export const AUTHOR: PublicUser = {
  id: randomUUID(),
  displayName: 'Allotment 12',
  skillLevel: 'amateur',
  isDeleted: false,
};

export const REGION_GROUP: GroupResponse = {
  id: randomUUID(),
  kind: 'region',
  key: 'FR-BRE',
  name: 'Brittany',
  countryName: 'France',
  memberCount: 12,
  isMember: true,
};

function buildContent(text: string) {
  return {
    id: randomUUID(),
    authorId: AUTHOR.id,
    author: AUTHOR,
    text,
    createdAt: new Date().toISOString(),
    isOwn: false,
    isReportedByViewer: false,
    status: 'visible' as const,
  };
}

export function buildPost(fields: Partial<PostResponse> = {}): PostResponse {
  return {
    ...buildContent('Any blight yet?'),
    groupIds: [REGION_GROUP.id],
    groups: [REGION_GROUP],
    photoUrls: [],
    activityId: null,
    activity: null,
    isSharedActivity: false,
    location: null,
    likeCount: 0,
    commentCount: 0,
    isLiked: false,
    ...fields,
  };
}

export function buildComment(
  post: PostResponse,
  fields: Partial<CommentResponse> = {},
): CommentResponse {
  return { ...buildContent('None here.'), postId: post.id, ...fields };
}

export function buildQueuedPost(fields: Partial<QueuedPost> = {}): QueuedPost {
  return {
    id: randomUUID(),
    createdAt: new Date().toISOString(),
    text: 'First crate',
    photoUrls: [],
    activityId: null,
    groups: [REGION_GROUP],
    ...fields,
  };
}

export function buildProfile(fields: Partial<PublicProfile> = {}): PublicProfile {
  return {
    ...AUTHOR,
    regionCode: 'FR-BRE',
    regionName: 'Brittany',
    badges: [],
    postCount: 1,
    followerCount: 0,
    followingCount: 0,
    isOwn: false,
    isFollowed: false,
    isBlocked: false,
    isSuspended: null,
    ...fields,
  };
}
