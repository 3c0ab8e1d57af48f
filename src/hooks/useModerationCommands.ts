import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRequestFeedback } from './useRequestFeedback';
import {
  api,
  type CommentResponse,
  type ModeratedPlace,
  type ModerationAction,
  type PostResponse,
  type PublicUser,
} from '../api/generated';

type ModeratedContent = PostResponse | CommentResponse | ModeratedPlace;

type ModerationCommands = {
  pendingAction?: ModerationAction;
  moderateContent(content: ModeratedContent, action: ModerationAction): Promise<void>;
  setSuspended(user: PublicUser, isSuspended: boolean): void;
};

export function useModerationCommands(): ModerationCommands {
  const { t } = useTranslation();
  const trackRequest = useRequestFeedback();
  const [pendingAction, setPendingAction] = useState<ModerationAction>();
  const [moderatePost] = api.useModeratePostMutation();
  const [moderateComment] = api.useModerateCommentMutation();
  const [moderatePlace] = api.useModeratePlaceMutation();
  const [suspendUser] = api.useSuspendUserMutation();
  const [liftSuspension] = api.useLiftSuspensionMutation();

  return {
    pendingAction,
    async moderateContent(content, action) {
      const { id } = content;
      const moderationRequest = { action };
      const moderateById = 'postId' in content ? moderateComment : moderatePlace;
      setPendingAction(action);
      await trackRequest(
        'groups' in content
          ? moderatePost({ postId: id, moderationRequest })
          : moderateById({ id, moderationRequest }),
        { message: t(`moderation.toasts.${action}`), staleTags: ['posts', 'comments', 'places'] },
      );
      setPendingAction(undefined);
    },
    setSuspended: ({ id, displayName: name }, isSuspended) =>
      void trackRequest(isSuspended ? suspendUser({ id }) : liftSuspension({ id }), {
        message: t(isSuspended ? 'moderation.toasts.suspended' : 'moderation.toasts.lifted', {
          name,
        }),
        staleTags: ['users'],
      }),
  };
}
