import { useNavigation } from '@react-navigation/native';
import { createSelector } from '@reduxjs/toolkit';
import lowerFirst from 'lodash/lowerFirst';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActivityIcon } from '../../components/activity/ActivityIcon';
import { CropImage } from '../../components/art/CropImage';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { Section } from '../../components/Section';
import { buildRepeatPrefill, listRepeatableActivities } from '../../domain/activityShortcuts';
import type { Activity } from '../../domain/records';
import { joinDetails } from '../../domain/text';
import { useCropCatalog } from '../../hooks/useCropCatalog';
import { useAppSelector } from '../../store/hooks';
import { selectActivePlots, selectActivities, selectPlotsById } from '../../store/recordSelectors';

const selectRepeatableActivities = createSelector(
  [selectActivities, selectActivePlots],
  listRepeatableActivities,
);

export function LogAgainSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getCropName } = useCropCatalog();
  const activities = useAppSelector(selectRepeatableActivities);
  const plotsById = useAppSelector(selectPlotsById);
  if (activities.length === 0) return null;

  function formatLabel({ type, crop, plotId }: Activity): string {
    const plotName = plotsById[plotId]?.name;
    if (!crop) return t(`home.shortcuts.${type}`, { subject: plotName });
    const isAmbiguous = activities.some(
      (other) => other.type === type && other.crop === crop && other.plotId !== plotId,
    );
    return joinDetails([
      t(`home.shortcuts.${type}`, { subject: lowerFirst(getCropName(crop)) }),
      isAmbiguous && plotName,
    ]);
  }

  return (
    <Section title={t('home.logAgain')}>
      <ChipRow>
        {activities.map((activity) => (
          <Chip
            key={activity.id}
            label={formatLabel(activity)}
            image={
              activity.crop ? (
                <CropImage cropId={activity.crop} />
              ) : (
                <ActivityIcon type={activity.type} size={20} />
              )
            }
            onPress={() =>
              navigation.navigate('ActivityForm', {
                prefill: buildRepeatPrefill(activity),
                focusQuantity: true,
              })
            }
          />
        ))}
      </ChipRow>
    </Section>
  );
}
