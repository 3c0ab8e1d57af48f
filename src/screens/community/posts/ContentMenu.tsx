import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { postDismissed } from './postDismissed';
import { api } from '../../../api/generated';
import { AlertDialog } from '../../../components/AlertDialog';
import { ReportSheet } from '../../../components/community/ReportSheet';
import { MenuSheet } from '../../../components/MenuSheet';
import {
  getContentKind,
  listContentActions,
  type Content,
  type ContentAction,
} from '../../../domain/contentActions';
import { useContentModeration } from '../../../hooks/useContentModeration';
import { useRequestFeedback } from '../../../hooks/useRequestFeedback';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectUser } from '../../../store/sessionSlice';
import { BlockDialog } from '../profiles/BlockDialog';

export type MenuStep = 'actions' | 'report' | 'block' | 'delete';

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
  keep: 'checkmark',
} as const;

const DESTRUCTIVE_ACTIONS: ContentAction[] = ['block', 'delete', 'hide'];

/** The actions on a post or a comment, and the sheet or dialog of the selected one. */
export function ContentMenu({ content, step, onSelect, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { isModerator } = useAppSelector(selectUser);
  const dispatch = useAppDispatch();
  const trackRequest = useRequestFeedback();
  const { applyDecision } = useContentModeration(content);
  const [reportPost] = api.useReportPostMutation();
  const [reportComment] = api.useReportCommentMutation();
  const [deletePost] = api.useDeletePostMutation();
  const [deleteComment] = api.useDeleteCommentMutation();
  const { id, author } = content;
  const kind = getContentKind(content);
  const reportContent = kind === 'post' ? reportPost : reportComment;
  const deleteContent = kind === 'post' ? deletePost : deleteComment;
  const isSharedActivity = 'isSharedActivity' in content && content.isSharedActivity;

  function selectAction(action: ContentAction): void {
    if (action === 'hide') void applyDecision('hide');
    else if (action === 'keep' || action === 'restore') void applyDecision('restore');
    else onSelect(action);
  }

  function dismissPost(): void {
    if (kind === 'post') dispatch(postDismissed(id));
  }

  async function confirmDelete(): Promise<void> {
    const isDeleted = await trackRequest(deleteContent({ id }), {
      message: t(`community.${kind}.deleted`),
      staleTags: ['posts', 'users'],
    });
    if (isDeleted) dismissPost();
  }

  switch (step) {
    case 'actions':
      return (
        <MenuSheet
          title={t(`community.${kind}.options`)}
          items={listContentActions(content, isModerator).map((action) => ({
            label:
              action === 'block'
                ? t('community.block.action', { name: author.displayName })
                : t(`community.${kind}.${action}`),
            icon: ACTION_ICONS[action],
            isDestructive: DESTRUCTIVE_ACTIONS.includes(action),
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
      return <BlockDialog user={author} onBlocked={dismissPost} onClose={onClose} />;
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
          onConfirm={() => void confirmDelete()}
          onClose={onClose}
        />
      );
  }
}
