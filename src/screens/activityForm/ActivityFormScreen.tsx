import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActivityForm } from './ActivityForm';
import type { FormValues } from './formValues';
import { NoPlotMessage } from './NoPlotMessage';
import MagnifierImage from '../../../assets/illustrations/magnifier.svg';
import type { FormDraft } from '../../components/photos/formDraft';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { StackHeader } from '../../components/StackHeader';
import { StateMessage } from '../../components/StateMessage';
import type { Activity } from '../../domain/records';
import { useEditedRecord, type EditorParams } from '../../hooks/useEditedRecord';
import { useAppSelector } from '../../store/hooks';
import {
  selectActivePlots,
  selectActivitiesById,
  selectPlotsById,
} from '../../store/recordSelectors';
import { selectUser } from '../../store/sessionSlice';

type Props = StaticScreenProps<
  | (EditorParams & {
      prefill?: Partial<Activity>;
      draft?: FormDraft<FormValues>;
      focusQuantity?: boolean;
      showTreatmentDetails?: boolean;
      taskId?: string;
    })
  | undefined
>;

export function ActivityFormScreen({ route: { params = {} } }: Props): ReactNode {
  const { t } = useTranslation();
  const { recordId, fixedMutationId, prefill, taskId, focusQuantity = false } = params;
  const { initial, original } = useEditedRecord(selectActivitiesById, params);
  const isProfessional = useAppSelector(selectUser).skillLevel === 'pro';
  const isEdit = recordId !== undefined || fixedMutationId !== undefined;
  const isRecordMissing = isEdit && !initial;

  const plotId = (initial ?? prefill)?.plotId ?? '';
  const hasPlot = useAppSelector(
    (state) => selectActivePlots(state).length > 0 || plotId in selectPlotsById(state),
  );
  // The form stays mounted, so that a sync that deletes the last plot discards no input.
  const [isFormMounted, setIsFormMounted] = useState(hasPlot);
  if (hasPlot && !isFormMounted) setIsFormMounted(true);

  const header = (
    <StackHeader
      title={t(isEdit ? 'activityForm.editTitle' : 'activityForm.newTitle')}
      dismissAction="close"
    />
  );

  if (isFormMounted && !isRecordMissing) {
    return (
      <ActivityForm
        header={header}
        target={{ initial, original, fixedMutationId, taskId }}
        prefill={prefill}
        draft={params.draft}
        focusQuantity={focusQuantity && !params.draft}
        showTreatmentDetails={params.showTreatmentDetails ?? isProfessional}
      />
    );
  }

  return (
    <Screen>
      {header}
      <ScrollContent>
        {isRecordMissing ? (
          <StateMessage
            illustration={MagnifierImage}
            title={t('activityForm.missing.title')}
            message={t('activityForm.missing.message')}
          />
        ) : (
          <NoPlotMessage />
        )}
      </ScrollContent>
    </Screen>
  );
}
