import compact from 'lodash/compact';

import type { CommentResponse, PostResponse } from '../api/generated';

export type Content = PostResponse | CommentResponse;

export type ContentAction = 'report' | 'block' | 'delete' | 'hide' | 'restore' | 'keep';

export function getContentKind(content: Content): 'post' | 'comment' {
  return 'postId' in content ? 'comment' : 'post';
}

export function listContentActions(content: Content, isModerator: boolean): ContentAction[] {
  if (content.isOwn) return ['delete'];
  return compact([
    !content.isReportedByViewer && content.status !== 'hidden' && 'report',
    isModerator && content.status === 'reported' && 'keep',
    isModerator && (content.status === 'hidden' ? 'restore' : 'hide'),
    !content.author.isDeleted && 'block',
  ]);
}
