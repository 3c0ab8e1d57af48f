const JULY_INDEX = 6;

/** A season is the calendar year. South of the equator it starts on 1 July of its year. */
export function getSeason(date: Date, region: { lat: number } | null): number {
  const isSouthern = region !== null && region.lat < 0;
  return date.getFullYear() - (isSouthern && date.getMonth() < JULY_INDEX ? 1 : 0);
}
