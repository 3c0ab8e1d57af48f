import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { describeError } from '../../i18n/describeError';
import { useAppSelector } from '../../store/hooks';
import { selectRejectedMutations } from '../../store/queueSlice';
import { Banner } from '../Banner';

type Props = { mutationId?: number };

/** The reason for which the "Not saved" entry being fixed was refused. */
export function RejectionBanner({ mutationId }: Props): ReactNode {
  const { t } = useTranslation();
  const code = useAppSelector(
    (state) => selectRejectedMutations(state).find(({ id }) => id === mutationId)?.rejectionCode,
  );
  if (!code) return null;

  const message = t('common.sync.rejected', { reason: describeError(t, { code }) });
  return <Banner tone="warning" icon="alert-circle-outline" message={message} />;
}
