import { createI18n } from './createI18n';
import { createDateFormats, type LocaleTag } from './dateFormats';

const NOW = new Date('2026-07-14T09:40');

function createFormats(locale: LocaleTag = 'en-GB') {
  return createDateFormats(createI18n(locale === 'fr-FR' ? 'fr' : 'en').t, locale, () => NOW);
}

it.each([
  ['en-GB', '2026-07-14T00:00', 'Today'],
  ['en-GB', '2026-07-13T23:59', 'Yesterday'],
  ['en-GB', '2026-07-15T00:00', 'Tomorrow'],
  ['en-GB', '2026-07-11T12:00', 'Saturday 11 July'],
  ['en-GB', '2025-07-11T12:00', 'Friday 11 Jul 2025'],
  ['en-US', '2026-07-11T12:00', 'Saturday, July 11'],
  ['fr-FR', '2026-07-11T12:00', 'Samedi 11 juillet'],
  ['fr-FR', '2026-07-01T12:00', 'Mercredi 1er juillet'],
] as const)('formats the %s day of %s as %s', (locale, date, expected) => {
  expect(createFormats(locale).formatDay(new Date(date))).toBe(expected);
});

it.each([
  ['en-GB', '11 July, 18:05'],
  ['en-US', 'July 11, 6:05 PM'],
  ['fr-FR', '11 juillet, 18:05'],
] as const)('formats a date and time in %s as %s', (locale, expected) => {
  expect(createFormats(locale).formatDateTime(new Date('2026-07-11T18:05'))).toBe(expected);
});

it.each([
  ['09:45:00', 'just now'],
  ['09:39:01', 'just now'],
  ['09:28:00', '12 minutes ago'],
  ['03:41:00', '5 hours ago'],
])('formats the age of %s at 09:40 as %s', (time, expected) => {
  expect(createFormats().formatAge(new Date(`2026-07-14T${time}`))).toBe(expected);
});
