import { useStoredQuery } from './useStoredQuery';
import { api } from '../api/generated';

/** Returns the operator's address, or undefined until the first server response. */
export function useContactEmail(): string | undefined {
  return useStoredQuery('config', api.useGetAppConfigQuery()).data?.contactEmail;
}
