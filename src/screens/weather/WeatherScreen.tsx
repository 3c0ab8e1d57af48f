import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import sortBy from 'lodash/sortBy';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PlotChips } from './PlotChips';
import { PlotForecast } from './PlotForecast';
import SunCloudImage from '../../../assets/weather/sun-cloud.svg';
import { api } from '../../api/generated';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { StackHeader } from '../../components/StackHeader';
import { StateMessage } from '../../components/StateMessage';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectPlots } from '../../store/recordSelectors';

type Props = StaticScreenProps<{ plotId: string } | undefined>;

export function WeatherScreen({ route }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const refreshControl = useRefreshControl(() => dispatch(api.util.invalidateTags(['weather'])));
  const initialPlotId = route.params?.plotId;
  const [selectedPlotId, setSelectedPlotId] = useState(initialPlotId);

  // The initial plot comes first, so that its chip is in view.
  const plots = sortBy(
    useAppSelector(selectPlots).filter(({ id, archived }) => !archived || id === initialPlotId),
    ({ id }) => id !== initialPlotId,
  );
  const plot = plots.find(({ id }) => id === selectedPlotId) ?? plots[0];

  return (
    <Screen>
      <StackHeader title={t('weather.title')} />
      <ScrollContent refreshControl={refreshControl}>
        {plot && plots.length > 1 && (
          <PlotChips plots={plots} selectedPlot={plot} onSelect={setSelectedPlotId} />
        )}
        {plot ? (
          <PlotForecast plot={plot} />
        ) : (
          <StateMessage
            illustration={SunCloudImage}
            title={t('weather.noPlot.title')}
            message={t('weather.noPlot.message')}
            action={{
              label: t('weather.noPlot.action'),
              onPress: () => navigation.navigate('PlotEditor'),
            }}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
