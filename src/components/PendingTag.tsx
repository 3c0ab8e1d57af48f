import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Tag } from './Tag';
import { useAppSelector } from '../store/hooks';
import { selectPendingRecordIds } from '../store/queueSlice';

type Props = {
  recordId: string;
  /** Shown instead once the record has synced. */
  fallback?: ReactNode;
};

export function PendingTag({ recordId, fallback = null }: Props): ReactNode {
  const isPending = useAppSelector((state) => selectPendingRecordIds(state).has(recordId));
  return isPending ? <PendingLabel /> : fallback;
}

function PendingLabel(): ReactNode {
  const { t } = useTranslation();
  return <Tag tone="warning" icon="cloud-upload-outline" label={t('common.sync.pending')} />;
}
