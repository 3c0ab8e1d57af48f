import uniqBy from 'lodash/uniqBy';

import { formatCalendarDate } from './calendarDates';
import type { QueuedPost, RecordOf } from './records';
import type {
  GroupSummary,
  PagePostResponse,
  PostResponse,
  PublicActivity,
} from '../api/generated';

/** A group's posts, an author's, or with neither the home feed. */
export type FeedScope = { groupId?: string; authorId?: string };

type FeedSources = {
  /** The pages on screen. */
  loadedPosts: PostResponse[];
  hasNextPage: boolean;
  /** The first page as the server has it now, which is never older than `loadedPosts`. */
  latestPage?: PagePostResponse;
  /** The posts of this feed that this phone has published, newest first. */
  publishedPosts: PostResponse[];
};

function getCreationTime(post: PostResponse | undefined): number {
  return post ? Date.parse(post.createdAt) : -Infinity;
}

export function isPublished(post: PostResponse | QueuedPost): post is PostResponse {
  return 'author' in post;
}

/** Returns `activity` in the form that a post shows. */
export function buildActivityPreview(activity: RecordOf<'activity'>): PublicActivity {
  return { ...activity, date: formatCalendarDate(new Date(activity.at)) };
}

export function isOwnPostInScope(
  { groups }: { groups: GroupSummary[] },
  { groupId, authorId }: FeedScope,
  userId: string,
): boolean {
  if (groupId) return groups.some(({ id }) => id === groupId);
  return authorId === undefined || authorId === userId;
}

/**
 * Returns the posts to show, without those that have left `latestPage`. Posts that have entered it
 * are only counted, so that they never move the list.
 */
export function reconcileFeed({
  loadedPosts,
  hasNextPage,
  latestPage,
  publishedPosts,
}: FeedSources): { postIds: string[]; newPostCount: number } {
  const latestPosts = latestPage?.items ?? loadedPosts;
  const latestIds = new Set(latestPosts.map(({ id }) => id));
  const latestEndTime = getCreationTime(latestPage?.nextCursor ? latestPosts.at(-1) : undefined);
  const loadedEndTime = getCreationTime(hasNextPage ? loadedPosts.at(-1) : undefined);
  const isInLoadedRange = (post: PostResponse): boolean => getCreationTime(post) > loadedEndTime;

  const remainingPosts = loadedPosts.filter(
    (post) => latestIds.has(post.id) || getCreationTime(post) <= latestEndTime,
  );
  const postIds = uniqBy([...publishedPosts.filter(isInLoadedRange), ...remainingPosts], 'id')
    .sort((first, second) => getCreationTime(second) - getCreationTime(first))
    .map(({ id }) => id);
  const newPosts = latestPosts.filter(
    (post) => isInLoadedRange(post) && !postIds.includes(post.id),
  );
  return { postIds, newPostCount: newPosts.length };
}
