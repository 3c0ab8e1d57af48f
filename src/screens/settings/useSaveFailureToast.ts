import { useTranslation } from 'react-i18next';

import { useShowToast } from '../../hooks/useShowToast';
import { describeError } from '../../i18n/describeError';

/** Returns a function that reports a setting which the server has not stored. */
export function useSaveFailureToast(): (error: { code?: string }) => void {
  const { t } = useTranslation();
  const showToast = useShowToast();
  return (error) =>
    showToast({
      kind: 'error',
      message: t('common.sync.rejected', { reason: describeError(t, error) }),
    });
}
