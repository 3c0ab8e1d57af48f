import type { Locale } from 'date-fns';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { enGB } from 'date-fns/locale/en-GB';
import { enUS } from 'date-fns/locale/en-US';
import { fr } from 'date-fns/locale/fr';
import type { TFunction } from 'i18next';
import upperFirst from 'lodash/upperFirst';

const MINUTE_MS = 60_000;

const LOCALES = {
  'en-GB': {
    dateLocale: enGB,
    weekdayPattern: 'EEEE',
    dayPattern: 'd MMMM',
    datePattern: 'd MMM yyyy',
  },
  'en-US': {
    dateLocale: enUS,
    weekdayPattern: 'EEEE,',
    dayPattern: 'MMMM d',
    datePattern: 'MMM d, yyyy',
  },
  // Before a month name, the French locale applies the ordinal token to day 1 only.
  'fr-FR': {
    dateLocale: fr,
    weekdayPattern: 'EEEE',
    dayPattern: 'do MMMM',
    datePattern: 'd MMM yyyy',
  },
};

export type LocaleTag = keyof typeof LOCALES;

export type DateFormats = {
  dateLocale: Locale;
  /** Formats with a date-fns pattern. */
  formatPattern(date: Date, pattern: string): string;
  /** "09:40" */
  formatTime(date: Date): string;
  /** "14 July", with the year when it is not the current one. */
  formatDate(date: Date): string;
  /** "Tuesday 14 July" */
  formatWeekdayDate(date: Date): string;
  /** "Today", "Yesterday", "Tomorrow", else "Tuesday 14 July". */
  formatDay(date: Date): string;
  /** "Today", "Yesterday", "Tomorrow", else "14 July". */
  formatShortDay(date: Date): string;
  /** "Today, 09:40" or "14 July, 09:40" */
  formatDateTime(date: Date): string;
  /** "just now" or "12 minutes ago" */
  formatAge(date: Date): string;
};

export function createDateFormats(
  t: TFunction,
  locale: LocaleTag,
  getNow: () => Date,
): DateFormats {
  const { dateLocale, weekdayPattern, dayPattern, datePattern } = LOCALES[locale];

  function findRelativeDay(date: Date): string | undefined {
    const dayOffset = differenceInCalendarDays(date, getNow());
    if (dayOffset === 0) return t('common.today');
    if (dayOffset === -1) return t('common.yesterday');
    return dayOffset === 1 ? t('common.tomorrow') : undefined;
  }

  const formats: DateFormats = {
    dateLocale,
    formatPattern: (date, pattern) => format(date, pattern, { locale: dateLocale }),
    formatTime: (date) => formats.formatPattern(date, 'p'),
    formatDate(date) {
      const isCurrentYear = date.getFullYear() === getNow().getFullYear();
      return formats.formatPattern(date, isCurrentYear ? dayPattern : datePattern);
    },
    formatWeekdayDate: (date) =>
      `${upperFirst(formats.formatPattern(date, weekdayPattern))} ${formats.formatDate(date)}`,
    formatDay: (date) => findRelativeDay(date) ?? formats.formatWeekdayDate(date),
    formatShortDay: (date) => findRelativeDay(date) ?? formats.formatDate(date),
    formatDateTime: (date) => `${formats.formatShortDay(date)}, ${formats.formatTime(date)}`,
    formatAge: (date) =>
      getNow().getTime() - date.getTime() < MINUTE_MS
        ? t('common.justNow')
        : formatDistanceStrict(date, getNow(), {
            locale: dateLocale,
            addSuffix: true,
            roundingMethod: 'floor',
          }),
  };
  return formats;
}
