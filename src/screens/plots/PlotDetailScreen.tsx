import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PlotCrops } from './PlotCrops';
import { PlotFigures } from './PlotFigures';
import { PlotHistory } from './PlotHistory';
import { PlotMenu } from './PlotMenu';
import { PlotOverview } from './PlotOverview';
import { usePlotActivities } from './usePlotActivities';
import { usePlotCommands } from './usePlotCommands';
import MagnifierImage from '../../../assets/illustrations/magnifier.svg';
import { Banner } from '../../components/Banner';
import { FirstSyncGate } from '../../components/FirstSyncGate';
import { FloatingButton } from '../../components/FloatingButton';
import { IconButton } from '../../components/IconButton';
import { HarvestRestrictionBanner } from '../../components/plots/HarvestRestrictionBanner';
import { useSeasons } from '../../components/plots/useSeasons';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { Section } from '../../components/Section';
import { StackHeader } from '../../components/StackHeader';
import { StateMessage } from '../../components/StateMessage';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useAppSelector } from '../../store/hooks';
import { selectPlotsById } from '../../store/recordSelectors';

type Props = StaticScreenProps<{ plotId: string }>;

export function PlotDetailScreen({ route }: Props): ReactNode {
  const { plotId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const refreshControl = useRefreshControl();
  const { restorePlot } = usePlotCommands();
  const { currentSeason, formatSeason } = useSeasons();
  const plot = useAppSelector((state) => selectPlotsById(state)[plotId]);
  const { activities, summary, restrictions } = usePlotActivities(plotId);

  function openEditor(): void {
    navigation.navigate('PlotEditor', { recordId: plotId });
  }

  if (!plot) {
    return (
      <Screen>
        <StackHeader title={t('plots.plot')} />
        <ScrollContent>
          <FirstSyncGate>
            <StateMessage
              illustration={MagnifierImage}
              title={t('plots.detail.missingTitle')}
              message={t('plots.detail.missingMessage')}
            />
          </FirstSyncGate>
        </ScrollContent>
      </Screen>
    );
  }

  return (
    <Screen>
      <StackHeader
        title={t('plots.plot')}
        actions={
          <>
            <IconButton
              icon="create-outline"
              label={t('plots.editor.editTitle')}
              onPress={openEditor}
            />
            <PlotMenu plot={plot} activityCount={activities.length} />
          </>
        }
      />
      <ScrollContent hasFloatingButton={!plot.archived} refreshControl={refreshControl}>
        {plot.archived && (
          <Banner
            tone="warning"
            icon="archive-outline"
            message={t('plots.detail.archived')}
            action={{ label: t('plots.menu.restore'), onPress: () => restorePlot(plot) }}
          />
        )}
        {restrictions.map((restriction) => (
          <HarvestRestrictionBanner
            key={restriction.activity.id}
            restriction={restriction}
            action={{
              label: t('treatments.restriction.open'),
              onPress: () =>
                navigation.navigate('ActivityDetail', { activityId: restriction.activity.id }),
            }}
          />
        ))}
        <PlotOverview plot={plot} />
        <Section title={t('plots.seasonName', { season: formatSeason(currentSeason) })}>
          <PlotFigures summary={summary} />
        </Section>
        <PlotCrops
          plot={plot}
          season={currentSeason}
          harvestKgByCrop={summary.harvestKgByCrop}
          onEdit={openEditor}
        />
        <PlotHistory plotId={plotId} activities={activities} />
      </ScrollContent>
      {!plot.archived && (
        <FloatingButton
          label={t('plots.detail.activity')}
          accessibilityLabel={t('plots.detail.logActivity')}
          onPress={() => navigation.navigate('ActivityForm', { prefill: { plotId } })}
        />
      )}
    </Screen>
  );
}
