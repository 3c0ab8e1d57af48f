import { useLocales } from 'expo-localization';
import { useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import { useClock } from '../hooks/useClock';
import { FormatContext, type Formats } from '../hooks/useFormat';
import { createI18n } from '../i18n/createI18n';
import { createDateFormats } from '../i18n/dateFormats';
import { createNumberFormats } from '../i18n/numberFormats';
import { useAppSelector } from '../store/hooks';
import { selectPreferences } from '../store/preferencesSlice';
import { selectUnitSystem } from '../store/sessionSlice';

type Props = { children: ReactNode };

/** Provides the texts and the number and date formats of the chosen or the phone's language. */
export function LocaleProvider({ children }: Props): ReactNode {
  const preferredLanguage = useAppSelector(selectPreferences).language;
  const unitSystem = useAppSelector(selectUnitSystem);
  const getNow = useClock();
  const deviceLocale = useLocales().find(
    ({ languageCode }) => languageCode === 'en' || languageCode === 'fr',
  );

  const deviceLanguage = deviceLocale?.languageCode === 'fr' ? 'fr' : 'en';
  const language = preferredLanguage === 'system' ? deviceLanguage : preferredLanguage;
  const englishLocale = deviceLocale?.regionCode === 'US' ? 'en-US' : 'en-GB';
  const locale = language === 'fr' ? 'fr-FR' : englishLocale;

  const i18n = useMemo(() => createI18n(language), [language]);
  const formats = useMemo(
    (): Formats => ({
      language,
      locale,
      ...createNumberFormats(i18n.t, locale, unitSystem),
      ...createDateFormats(i18n.t, locale, getNow),
    }),
    [i18n, language, locale, unitSystem, getNow],
  );

  return (
    <I18nextProvider i18n={i18n}>
      <FormatContext value={formats}>{children}</FormatContext>
    </I18nextProvider>
  );
}
