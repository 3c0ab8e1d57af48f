import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import MagnifierImage from '../../../assets/illustrations/magnifier.svg';
import NotebookImage from '../../../assets/illustrations/notebook.svg';
import { FirstSyncGate } from '../../components/FirstSyncGate';
import { StateMessage } from '../../components/StateMessage';

type Props = { hasPlots: boolean; hasActivities: boolean; onClearFilter: () => void };

export function EmptyLogbook({ hasPlots, hasActivities, onClearFilter }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (hasActivities) {
    return (
      <StateMessage
        illustration={MagnifierImage}
        title={t('logbook.noResults.title')}
        message={t('logbook.noResults.message')}
        action={{ label: t('logbook.filters.clear'), onPress: onClearFilter }}
      />
    );
  }

  const addPlotAction = {
    label: t('home.firstPlot.action'),
    onPress: () => navigation.navigate('PlotEditor'),
  };
  return (
    <FirstSyncGate>
      <StateMessage
        illustration={NotebookImage}
        title={t('logbook.empty.title')}
        message={t('logbook.empty.message')}
        action={hasPlots ? undefined : addPlotAction}
      />
    </FirstSyncGate>
  );
}
