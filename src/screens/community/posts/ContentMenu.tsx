import compact from 'lodash/compact';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  api,
  type CommentResponse,
  type ModerationAction,
  type PostResponse,
} from '../../../api/generated';
import { AlertDialog } from '../../../components/AlertDialog';
import { ReportSheet } from '../../../components/community/ReportSheet';
import { MenuSheet } from '../../../components/MenuSheet';
import { useModerationCommands } from '../../../hooks/useModerationCommands';
import { useRequestFeedback } from '../../../hooks/useRequestFeedback';
import { useAppSelector } from '../../../store/hooks';
import { selectUser } from '../../../store/sessionSlice';
import { BlockDialog } from '../profiles/BlockDialog';

export type Content = PostResponse | CommentResponse;

type MenuAction = keyof typeof ACTION_ICONS;

export type MenuStep = 'actions' | Exclude<MenuAction, ModerationAction>;

type Props = {
  content: Content;
  step: MenuStep;
  onSelect: (step: MenuStep) => void;
  onClose: () => void;
};

const ACTION_ICONS = {
  report: 'flag-outline',
  block: 'ban-outline',
  delete: 'trash-outline',
  hide: 'eye-off-outline',
  restore: 'eye-outline',
} as const;

export function getContentKind(content: Content): 'post' | 'comment' {
  return 'postId' in content ? 'comment' : 'post';
}

export function listMenuActions(content: Content, isModerator: boolean): MenuAction[] {
  if (content.isOwn) return ['delete'];
  return compact([
    !content.isReportedByViewer && 'report',
    isModerator && (content.status === 'hidden' ? 'restore' : 'hide'),
    !content.author.isDeleted && 'block',
  ]);
}

/** The actions on a post or a comment, and the sheet or dialog of the selected one. */
export function ContentMenu({ content, step, onSelect, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { isModerator } = useAppSelector(selectUser);
  const trackRequest = useRequestFeedback();
  const { moderateContent } = useModerationCommands();
  const [reportPost] = api.useReportPostMutation();
  const [reportComment] = api.useReportCommentMutation();
  const [deletePost] = api.useDeletePostMutation();
  const [deleteComment] = api.useDeleteCommentMutation();
  const { id, author } = content;
  const kind = getContentKind(content);
  const reportContent = kind === 'post' ? reportPost : reportComment;
  const deleteContent = kind === 'post' ? deletePost : deleteComment;
  const isSharedActivity = 'isSharedActivity' in content && content.isSharedActivity;

  function selectAction(action: MenuAction): void {
    if (action === 'hide' || action === 'restore') void moderateContent(content, action);
    else onSelect(action);
  }

  switch (step) {
    case 'actions':
      return (
        <MenuSheet
          title={t(`community.${kind}.options`)}
          items={listMenuActions(content, isModerator).map((action) => ({
            label:
              action === 'block'
                ? t('community.block.action', { name: author.displayName })
                : t(`community.${kind}.${action}`),
            icon: ACTION_ICONS[action],
            isDestructive: action !== 'report' && action !== 'restore',
            onPress: () => selectAction(action),
          }))}
          onClose={onClose}
        />
      );
    case 'report':
      return (
        <ReportSheet
          title={t(`community.${kind}.report`)}
          sendReport={(reason) => reportContent({ id, reportCreate: { reason } })}
          onClose={onClose}
        />
      );
    case 'block':
      return <BlockDialog user={author} onClose={onClose} />;
    case 'delete':
      return (
        <AlertDialog
          isDestructive
          icon="trash-outline"
          title={t(`community.${kind}.deleteTitle`)}
          message={t(
            isSharedActivity ? 'community.post.unshareMessage' : `community.${kind}.deleteMessage`,
          )}
          confirmLabel={t('common.delete')}
          onConfirm={() =>
            void trackRequest(deleteContent({ id }), {
              message: t(`community.${kind}.deleted`),
              staleTags: ['posts', 'users'],
            })
          }
          onClose={onClose}
        />
      );
  }
}
