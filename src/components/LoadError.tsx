import type { SerializedError } from '@reduxjs/toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StateMessage } from './StateMessage';
import CloudImage from '../../assets/illustrations/cloud.svg';
import type { ApiError } from '../api/apiClient';
import { describeError } from '../i18n/describeError';

type Props = { error: ApiError | SerializedError; onRetry: () => void };

export function LoadError({ error, onRetry }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <StateMessage
      illustration={CloudImage}
      title={t('common.loadFailed')}
      message={describeError(t, error)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
