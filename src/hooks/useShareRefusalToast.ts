import { useTranslation } from 'react-i18next';

import { useShowToast } from './useShowToast';
import type { ActivityWriteResponse } from '../api/generated';
import { useActionListener } from '../store/hooks';
import { mutationSynced } from '../sync/events';

export function useShareRefusalToast(): void {
  const { t } = useTranslation();
  const showToast = useShowToast();

  useActionListener(mutationSynced, ({ mutation, response }) => {
    if (mutation.kind !== 'activity') return;
    const refusal = (response as ActivityWriteResponse | undefined)?.shareRefusal;
    if (refusal) showToast({ kind: 'error', message: t(`community.shareRefusals.${refusal}`) });
  });
}
