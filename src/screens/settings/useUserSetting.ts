import { useSaveFailureToast } from './useSaveFailureToast';
import { api, type UserResponse } from '../../api/generated';
import { useAppSelector } from '../../store/hooks';
import { selectUser } from '../../store/sessionSlice';

type UserSettings = Pick<UserResponse, 'unitSystem' | 'peerComparisonOptIn'>;

/** A setting stored on the server. The new value shows at once, and reverts if its save fails. */
export function useUserSetting<Name extends keyof UserSettings>(
  name: Name,
): [value: UserSettings[Name], saveValue: (value: UserSettings[Name]) => Promise<void>] {
  const showSaveFailure = useSaveFailureToast();
  const user = useAppSelector(selectUser);
  const [updateUser, { isLoading, originalArgs }] = api.useUpdateCurrentUserMutation();
  const settings: UserSettings = isLoading ? { ...user, ...originalArgs?.userUpdate } : user;

  async function saveValue(value: UserSettings[Name]): Promise<void> {
    const { error } = await updateUser({ userUpdate: { [name]: value } });
    if (error) showSaveFailure(error);
  }

  return [settings[name], saveValue];
}
