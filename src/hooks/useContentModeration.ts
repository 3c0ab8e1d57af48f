import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRequestFeedback, type RequestResult } from './useRequestFeedback';
import {
  api,
  type CommentResponse,
  type ModeratedPlace,
  type ModerationAction,
  type ModerationRequest,
  type NearbyPlace,
  type PostResponse,
} from '../api/generated';
import { useAppDispatch } from '../store/hooks';

type Decision = Exclude<ModerationAction, 'reopen'>;

type Content = PostResponse | CommentResponse | ModeratedPlace | NearbyPlace;

type ContentModeration = {
  /** Set until the lists on screen show the result. */
  pendingDecision?: Decision;
  /** The toast of a decision offers to undo it. */
  applyDecision(decision: Decision): Promise<void>;
};

const RESULTING_STATUSES = { hide: 'hidden', restore: 'visible' } as const;

export function useContentModeration(content: Content): ContentModeration {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const trackRequest = useRequestFeedback();
  const [pendingDecision, setPendingDecision] = useState<Decision>();
  const [moderatePost] = api.useModeratePostMutation();
  const [moderateComment] = api.useModerateCommentMutation();
  const [moderatePlace] = api.useModeratePlaceMutation();
  const status = 'status' in content ? content.status : undefined;

  async function sendRequest(moderationRequest: ModerationRequest): Promise<RequestResult> {
    const { id } = content;
    const moderateById = 'postId' in content ? moderateComment : moderatePlace;
    const result = await ('groups' in content
      ? moderatePost({ postId: id, moderationRequest })
      : moderateById({ id, moderationRequest }));
    // A refusal also makes them stale: it means that someone else has changed the content.
    dispatch(api.util.invalidateTags(['posts', 'comments', 'places']));
    return result;
  }

  function undoDecision(decision: Decision): void {
    const action = status === 'hidden' ? 'hide' : 'reopen';
    void trackRequest(sendRequest({ action, expectedStatus: RESULTING_STATUSES[decision] }), {
      message: t('moderation.toasts.undone'),
    });
  }

  async function applyDecision(decision: Decision): Promise<void> {
    setPendingDecision(decision);
    await trackRequest(sendRequest({ action: decision, expectedStatus: status }), {
      message: t(`moderation.toasts.${decision}`),
      action: { label: t('common.undo'), onPress: () => undoDecision(decision) },
    });
    await Promise.all(dispatch(api.util.getRunningQueriesThunk()));
    setPendingDecision(undefined);
  }

  return { pendingDecision, applyDecision };
}
