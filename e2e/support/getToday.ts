/** Returns the calendar date, as yyyy-MM-dd. */
export function getToday(timeZone = 'Europe/Paris') {
  return new Date().toLocaleDateString('en-CA', { timeZone });
}
