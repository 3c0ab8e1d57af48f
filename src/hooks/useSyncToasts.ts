import { useTranslation } from 'react-i18next';

import { useShowToast } from './useShowToast';
import { describeError } from '../i18n/describeError';
import { useActionListener } from '../store/hooks';
import { mutationRejected, photoSettled } from '../sync/events';

export function useSyncToasts(): void {
  const { t } = useTranslation();
  const showToast = useShowToast();

  useActionListener(mutationRejected, ({ mutation, code }) => {
    const reason = describeError(t, { code }, 'invalid_input');
    const key = mutation.operation === 'delete' ? 'deleteRejected' : 'rejected';
    showToast({ kind: 'error', message: t(`common.sync.${key}`, { reason }) });
  });

  useActionListener(photoSettled, ({ isDropped }) => {
    if (isDropped) showToast({ kind: 'error', message: t('common.sync.photoDropped') });
  });
}
