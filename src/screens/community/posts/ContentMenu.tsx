import compact from 'lodash/compact';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { api, type CommentResponse, type PostResponse } from '../../../api/generated';
import { AlertDialog } from '../../../components/AlertDialog';
import { ReportSheet } from '../../../components/community/ReportSheet';
import { MenuSheet } from '../../../components/MenuSheet';
import { useRequestFeedback } from '../../../hooks/useRequestFeedback';
import { BlockDialog } from '../profiles/BlockDialog';

export type Content = PostResponse | CommentResponse;

type MenuAction = keyof typeof ACTION_ICONS;

export type MenuStep = 'actions' | MenuAction;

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
} as const;

export function getContentKind(content: Content): 'post' | 'comment' {
  return 'postId' in content ? 'comment' : 'post';
}

export function listMenuActions({ isOwn, isReportedByViewer, author }: Content): MenuAction[] {
  if (isOwn) return ['delete'];
  return compact([!isReportedByViewer && 'report', !author.isDeleted && 'block']);
}

/** The actions on a post or a comment, and the sheet or dialog of the selected one. */
export function ContentMenu({ content, step, onSelect, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const trackRequest = useRequestFeedback();
  const [reportPost] = api.useReportPostMutation();
  const [reportComment] = api.useReportCommentMutation();
  const [deletePost] = api.useDeletePostMutation();
  const [deleteComment] = api.useDeleteCommentMutation();
  const { id, author } = content;
  const kind = getContentKind(content);
  const reportContent = kind === 'post' ? reportPost : reportComment;
  const deleteContent = kind === 'post' ? deletePost : deleteComment;
  const isSharedActivity = 'isSharedActivity' in content && content.isSharedActivity;

  switch (step) {
    case 'actions':
      return (
        <MenuSheet
          title={t(`community.${kind}.options`)}
          items={listMenuActions(content).map((action) => ({
            label:
              action === 'block'
                ? t('community.block.action', { name: author.displayName })
                : t(`community.${kind}.${action}`),
            icon: ACTION_ICONS[action],
            isDestructive: action !== 'report',
            onPress: () => onSelect(action),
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
