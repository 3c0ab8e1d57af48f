import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { UploadStatus } from './UploadStatus';
import { AlertDialog } from '../../../components/AlertDialog';
import { Card } from '../../../components/Card';
import { ContentHeading } from '../../../components/community/ContentHeading';
import { PostBody } from '../../../components/community/PostBody';
import { buildActivityPreview } from '../../../domain/feed';
import type { QueuedPost } from '../../../domain/records';
import { useShowToast } from '../../../hooks/useShowToast';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectActivityById } from '../../../store/recordSelectors';
import { selectUser } from '../../../store/sessionSlice';
import { discardQueuedPost } from '../../../sync/postCommands';

type Props = { post: QueuedPost };

export function QueuedPostCard({ post }: Props): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const user = useAppSelector(selectUser);
  const activity = useAppSelector((state) => selectActivityById(state, post.activityId ?? ''));
  const [isConfirming, setIsConfirming] = useState(false);

  function discardPost(): void {
    dispatch(discardQueuedPost(post)).catch(() =>
      showToast({ kind: 'error', message: t('common.sync.storageFailed') }),
    );
  }

  return (
    <Card>
      <ContentHeading
        content={{ ...post, author: { ...user, isDeleted: false } }}
        action={{
          icon: 'trash-outline',
          label: t('community.queue.discard'),
          onPress: () => setIsConfirming(true),
        }}
      />
      <UploadStatus post={post} />
      <PostBody post={{ ...post, activity: activity ? buildActivityPreview(activity) : null }} />
      {isConfirming && (
        <AlertDialog
          isDestructive
          icon="trash-outline"
          title={t('community.queue.discardTitle')}
          message={t('community.queue.discardMessage')}
          confirmLabel={t('common.discard.confirm')}
          onConfirm={discardPost}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}
