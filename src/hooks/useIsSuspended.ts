import { api } from '../api/generated';
import { useAppSelector } from '../store/hooks';
import { selectUser } from '../store/sessionSlice';

/** False while unknown, as when offline. The server refuses a suspended user's content anyway. */
export function useIsSuspended(): boolean {
  const { id } = useAppSelector(selectUser);
  const { data } = api.useGetPublicProfileQuery({ id }, { refetchOnMountOrArgChange: true });
  return data?.isSuspended ?? false;
}
