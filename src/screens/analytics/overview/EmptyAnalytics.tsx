import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import ChartImage from '../../../../assets/illustrations/chart.svg';
import { StateMessage } from '../../../components/StateMessage';

type Props = { remainingActivityCount: number };

export function EmptyAnalytics({ remainingActivityCount }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <StateMessage
      illustration={ChartImage}
      title={t('analytics.empty.title')}
      message={t('analytics.empty.message', { number: remainingActivityCount })}
      action={{
        label: t('analytics.empty.action'),
        onPress: () => navigation.navigate('ActivityForm'),
      }}
    />
  );
}
