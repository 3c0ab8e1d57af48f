/** Restores a form after Android has destroyed the app while a photo picker was open. */
import { CommonActions, useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAppDispatch } from '../../store/hooks';
import type { AppThunk } from '../../store/types';

const STORAGE_KEY = 'formDraft';

/** A restored screen receives this as its `draft` route parameter. */
export type FormDraft<Values> = { values: Values; unsavedPhotoIds: string[] };

type DraftRoute = { name: string; params: { draft: FormDraft<unknown> } };

type DraftStorage = {
  writeDraft(draft: FormDraft<unknown>): Promise<void>;
  deleteDraft(): Promise<void>;
};

/** A failed write is ignored, so that the picker still opens. */
function writeDraftRoute(route: DraftRoute): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { accountStorage }) =>
    accountStorage.writeValue(STORAGE_KEY, route).catch(() => undefined);
}

function readDraftRoute(): AppThunk<Promise<DraftRoute | undefined>> {
  return (_dispatch, _getState, { accountStorage }) => accountStorage.readValue(STORAGE_KEY);
}

/** A failed removal is ignored, so that the picked images are still imported. */
function deleteDraftRoute(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { accountStorage }) =>
    accountStorage.removeValues([STORAGE_KEY]).catch(() => undefined);
}

/** Stores a draft with the name and the parameters of the current route. */
export function useDraftStorage(): DraftStorage {
  const dispatch = useAppDispatch();
  const { name, params } = useRoute();

  return {
    writeDraft: (draft) => dispatch(writeDraftRoute({ name, params: { ...params, draft } })),
    deleteDraft: () => dispatch(deleteDraftRoute()),
  };
}

/** Reopens the screen of a stored draft, once. Its caller must be mounted at launch. */
export function useDraftNavigation(): void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();

  useEffect(() => {
    void dispatch(readDraftRoute()).then(async (route) => {
      if (!route) return;
      navigation.dispatch(CommonActions.navigate(route.name, route.params));
      await dispatch(deleteDraftRoute());
    });
  }, [dispatch, navigation]);
}
