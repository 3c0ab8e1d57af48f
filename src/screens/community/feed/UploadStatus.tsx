import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { RatioBar } from '../../../components/charts/RatioBar';
import { PendingTag } from '../../../components/PendingTag';
import type { QueuedPost } from '../../../domain/records';
import { selectIsOffline } from '../../../store/connectionSlice';
import { useActionListener, useAppSelector } from '../../../store/hooks';
import { selectPendingMutations } from '../../../store/queueSlice';
import { photoUploadProgressed } from '../../../sync/events';
import { spacing } from '../../../theme/tokens';

type Props = { post: QueuedPost };

export function UploadStatus({ post }: Props): ReactNode {
  const { t } = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  const mutation = useAppSelector((state) =>
    selectPendingMutations(state).find(({ record }) => record.id === post.id),
  );
  const [upload, setUpload] = useState({ photoUrl: '', fraction: 0 });
  useActionListener(photoUploadProgressed, setUpload);

  const pendingUrls = mutation?.pendingPhotoUrls ?? [];
  const total = post.photoUrls.length;
  const uploadedCount = total - pendingUrls.length;
  const currentFraction = pendingUrls.includes(upload.photoUrl) ? upload.fraction : 0;
  const ratio = (uploadedCount + currentFraction) / total;
  const isUploading = !isOffline && pendingUrls.length > 0;
  const status = isUploading
    ? t('community.queue.uploading', { position: uploadedCount + 1, total })
    : t(isOffline ? 'community.queue.offline' : 'community.queue.sending');

  return (
    <View style={styles.status}>
      <View style={styles.row}>
        <PendingTag recordId={post.id} />
        <AppText variant="caption" color="muted">
          {status}
        </AppText>
      </View>
      {isUploading && (
        <View
          accessible
          role="progressbar"
          aria-label={status}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={Math.round(100 * ratio)}
        >
          <RatioBar ratio={ratio} tone="primary" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { gap: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
});
