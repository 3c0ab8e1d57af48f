import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import SeedlingImage from '../../../assets/illustrations/seedling.svg';
import { FirstSyncGate } from '../../components/FirstSyncGate';
import { StateMessage } from '../../components/StateMessage';

export function NoPlotMessage(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <FirstSyncGate>
      <StateMessage
        illustration={SeedlingImage}
        title={t('activityForm.noPlot.title')}
        message={t('activityForm.noPlot.message')}
        action={{
          label: t('activityForm.plot.add'),
          onPress: () => navigation.navigate('PlotEditor'),
        }}
      />
    </FirstSyncGate>
  );
}
