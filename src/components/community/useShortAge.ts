import { minutesInDay, minutesInHour } from 'date-fns/constants';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { useTranslation } from 'react-i18next';

import { useNow } from '../../hooks/useClock';
import { useFormat } from '../../hooks/useFormat';

/** "12 min ago", "2 h ago", and after a day "Yesterday" or "3 July". */
export function useShortAge(date: Date): string {
  const { t } = useTranslation();
  const { formatShortDay } = useFormat();
  const minutes = differenceInMinutes(useNow(), date);
  if (minutes < 1) return t('common.justNow');
  if (minutes < minutesInHour) return t('community.age.minutes', { minutes });
  if (minutes >= minutesInDay) return formatShortDay(date);
  return t('community.age.hours', { hours: Math.floor(minutes / minutesInHour) });
}
