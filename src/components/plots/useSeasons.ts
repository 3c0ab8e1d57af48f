import { getSeason } from '../../domain/seasons';
import { useNow } from '../../hooks/useClock';
import { useAppSelector } from '../../store/hooks';
import { selectUser } from '../../store/sessionSlice';

type Seasons = {
  currentSeason: number;
  /** "2026", or "2026–2027" where a season spans two calendar years. */
  formatSeason(season: number): string;
};

export function useSeasons(): Seasons {
  const { region } = useAppSelector(selectUser);
  return {
    currentSeason: getSeason(useNow(), region),
    formatSeason(season) {
      const spansTwoYears = getSeason(new Date(season + 1, 0), region) === season;
      return spansTwoYears ? `${season}–${season + 1}` : String(season);
    },
  };
}
