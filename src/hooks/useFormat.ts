import { createContext, useContext } from 'react';

import type { Language } from '../api/generated';
import type { DateFormats, LocaleTag } from '../i18n/dateFormats';
import type { NumberFormats } from '../i18n/numberFormats';

export type Formats = NumberFormats & DateFormats & { language: Language; locale: LocaleTag };

export const FormatContext = createContext<Formats | null>(null);

export function useFormat(): Formats {
  const formats = useContext(FormatContext);
  if (!formats) throw new Error('useFormat requires a LocaleProvider ancestor');
  return formats;
}
