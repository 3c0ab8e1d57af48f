import type { ReactNode } from 'react';

import { AdviceBanner } from '../../components/weather/AdviceBanner';
import { listUrgentAdvice } from '../../domain/weather';
import { useWeatherAdvice } from '../../hooks/useWeatherAdvice';
import { useAppSelector } from '../../store/hooks';
import { selectDefaultPlot } from '../../store/recordSelectors';

type Props = { date: string; today: string };

/** The default plot's frost advice for the night of `date`. Today also warns of tomorrow night. */
export function FrostBanner({ date, today }: Props): ReactNode {
  const adviceByDate = useWeatherAdvice(useAppSelector(selectDefaultPlot)?.id);
  const dayAdvice = date === today ? listUrgentAdvice(adviceByDate, today) : adviceByDate[date];
  const advice = dayAdvice?.find(({ code }) => code === 'frost');
  return advice && <AdviceBanner advice={advice} />;
}
