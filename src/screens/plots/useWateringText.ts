import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { useTranslation } from 'react-i18next';

import { useNow } from '../../hooks/useClock';
import { useFormat } from '../../hooks/useFormat';

const MAX_RELATIVE_DAYS = 30;

export function useWateringText(lastWateredAt: string | null): string {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const now = useNow();
  if (!lastWateredAt) return t('plots.list.neverWatered');

  const date = new Date(lastWateredAt);
  const dayCount = differenceInCalendarDays(now, date);
  if (dayCount <= 0) return t('plots.list.wateredToday');
  if (dayCount === 1) return t('plots.list.wateredYesterday');
  return dayCount <= MAX_RELATIVE_DAYS
    ? t('plots.list.wateredDaysAgo', { dayCount })
    : t('plots.list.wateredOn', { date: formatDate(date) });
}
