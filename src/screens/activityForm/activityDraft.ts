/** Restores the activity form after Android has destroyed the app while a photo picker was open. */
import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';

import type { FormValues } from './formValues';
import type { FormRecovery } from '../../components/photos/usePhotoPicker';
import { useAppDispatch } from '../../store/hooks';
import type { AppThunk } from '../../store/types';

const STORAGE_KEY = 'activityDraft';

export type ActivityDraft = { values: FormValues; unsavedPhotoIds: string[] };

/** The route parameters that reopen the form. */
type DraftParams = { draft: ActivityDraft; focusQuantity: false };

/** A failed write is ignored, so that the picker still opens. */
function writeDraftParams(params: DraftParams): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { accountStorage }) =>
    accountStorage.writeValue(STORAGE_KEY, params).catch(() => undefined);
}

function readDraftParams(): AppThunk<Promise<DraftParams | undefined>> {
  return (_dispatch, _getState, { accountStorage }) => accountStorage.readValue(STORAGE_KEY);
}

/** A failed removal is ignored, so that the picked images are still imported. */
function deleteDraftParams(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { accountStorage }) =>
    accountStorage.removeValues([STORAGE_KEY]).catch(() => undefined);
}

export function useFormRecovery(
  getValues: () => FormValues,
  restoredDraft?: ActivityDraft,
): FormRecovery {
  const dispatch = useAppDispatch();
  const { params } = useRoute();

  return {
    restoredPhotoIds: restoredDraft?.unsavedPhotoIds,
    writeDraft(unsavedPhotoIds) {
      const draft = { values: getValues(), unsavedPhotoIds };
      return dispatch(writeDraftParams({ ...params, draft, focusQuantity: false }));
    },
    deleteDraft: () => dispatch(deleteDraftParams()),
  };
}

/** Reopens the form of a stored draft, once. Its caller must be mounted at launch. */
export function useDraftNavigation(): void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();

  useEffect(() => {
    void dispatch(readDraftParams()).then(async (params) => {
      if (!params) return;
      navigation.navigate('ActivityForm', params);
      await dispatch(deleteDraftParams());
    });
  }, [dispatch, navigation]);
}
