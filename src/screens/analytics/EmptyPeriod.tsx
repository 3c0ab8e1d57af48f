import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import MagnifierImage from '../../../assets/illustrations/magnifier.svg';
import { StateMessage } from '../../components/StateMessage';

export function EmptyPeriod(): ReactNode {
  const { t } = useTranslation();
  return (
    <StateMessage
      illustration={MagnifierImage}
      title={t('analytics.noResults.title')}
      message={t('analytics.noResults.message')}
    />
  );
}
