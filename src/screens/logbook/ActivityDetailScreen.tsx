import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActivityCosts } from './ActivityCosts';
import { ActivityHero } from './ActivityHero';
import { FieldRow } from './FieldRow';
import { HarvestOfferBanner } from './HarvestOfferBanner';
import { listActivityFields } from './listActivityFields';
import { TreatmentSection } from './TreatmentSection';
import NotebookImage from '../../../assets/illustrations/notebook.svg';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { PhotoGallery } from '../../components/photos/PhotoGallery';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScreenFooter } from '../../components/ScreenFooter';
import { ScrollContent } from '../../components/ScrollContent';
import { Section } from '../../components/Section';
import { StackHeader } from '../../components/StackHeader';
import { StateMessage } from '../../components/StateMessage';
import { buildRepeatPrefill } from '../../domain/activityShortcuts';
import type { Activity } from '../../domain/records';
import { useFormat } from '../../hooks/useFormat';
import { useRecordCommands } from '../../hooks/useRecordCommands';
import { useAppSelector } from '../../store/hooks';
import { selectActivityById, selectPlotsById } from '../../store/recordSelectors';

type Props = StaticScreenProps<{ activityId: string }>;

export function ActivityDetailScreen({ route }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { deleteWithUndo } = useRecordCommands();
  const plotsById = useAppSelector(selectPlotsById);
  // Keeps the content during the back transition that follows a delete on this screen.
  const [deletedActivity, setDeletedActivity] = useState<Activity>();
  const activity =
    useAppSelector((state) => selectActivityById(state, route.params.activityId)) ??
    deletedActivity;

  async function deleteActivity(record: Activity): Promise<void> {
    setDeletedActivity(record);
    const isStored = await deleteWithUndo({ kind: 'activity', record }, t('logbook.deleted'));
    if (isStored) navigation.goBack();
    else setDeletedActivity(undefined);
  }

  if (!activity) {
    return (
      <Screen>
        <StackHeader title={t('logbook.detail.title')} />
        <ScrollContent>
          <StateMessage
            illustration={NotebookImage}
            title={t('logbook.detail.missingTitle')}
            message={t('logbook.detail.missingMessage')}
          />
        </ScrollContent>
      </Screen>
    );
  }

  const plot = plotsById[activity.plotId];
  const { plotId, ...prefill } = buildRepeatPrefill(activity);

  return (
    <Screen>
      <StackHeader
        title={t(`common.activityTypes.${activity.type}`)}
        actions={
          <IconButton
            icon="trash-outline"
            color="error"
            label={t('common.delete')}
            disabled={deletedActivity !== undefined}
            onPress={() => void deleteActivity(activity)}
          />
        }
      />
      <ScrollContent>
        <ActivityHero activity={activity} />
        <HarvestOfferBanner activity={activity} />
        <RowGroup>
          {plot && (
            <FieldRow
              icon="leaf-outline"
              label={t('logbook.fields.plot')}
              value={plot.name}
              onPress={() => navigation.navigate('PlotDetail', { plotId: plot.id })}
            />
          )}
          {listActivityFields(activity, t, format).map((field) => (
            <FieldRow key={field.label} {...field} />
          ))}
          <FieldRow
            icon={activity.shared ? 'people-outline' : 'lock-closed-outline'}
            label={t('logbook.fields.visibility')}
            value={t(activity.shared ? 'logbook.fields.shared' : 'logbook.fields.private')}
          />
        </RowGroup>
        <TreatmentSection activity={activity} />
        {activity.photoUrls.length > 0 && (
          <Section title={t('logbook.fields.photos')}>
            <PhotoGallery urls={activity.photoUrls} />
          </Section>
        )}
        {activity.note !== '' && (
          <Section title={t('logbook.fields.note')}>
            <Card>
              <AppText selectable>{activity.note}</AppText>
            </Card>
          </Section>
        )}
        {activity.costs.length > 0 && <ActivityCosts costs={activity.costs} />}
      </ScrollContent>
      <ScreenFooter>
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('common.edit')}
            onPress={() => navigation.navigate('ActivityForm', { recordId: activity.id })}
          />
          <Button
            label={t('logbook.detail.logAgain')}
            onPress={() =>
              navigation.navigate('ActivityForm', {
                prefill: plot?.archived ? prefill : { ...prefill, plotId },
                focusQuantity: true,
              })
            }
          />
        </ButtonRow>
      </ScreenFooter>
    </Screen>
  );
}
