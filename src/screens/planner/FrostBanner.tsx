import type { ReactNode } from 'react';

import { AdviceBanner } from '../../components/weather/AdviceBanner';
import { listUrgentAdvice, mergeFrostAdvice } from '../../domain/weather';
import { useWeatherAdvice } from '../../hooks/useWeatherAdvice';

type Props = { date: string; today: string };

/** The frost advice of all plots for the night of `date`. Today also warns of tomorrow night. */
export function FrostBanner({ date, today }: Props): ReactNode {
  const adviceByDate = useWeatherAdvice();
  const dayAdvice = date === today ? listUrgentAdvice(adviceByDate, today) : adviceByDate[date];
  const advice = mergeFrostAdvice(dayAdvice ?? []);
  return advice && <AdviceBanner advice={advice} />;
}
