import { useFormat } from './useFormat';
import type { Language } from '../api/generated';

export function useLanguage(): Language {
  return useFormat().language;
}
