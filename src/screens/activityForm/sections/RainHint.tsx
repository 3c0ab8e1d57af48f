import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { AdviceBanner } from '../../../components/weather/AdviceBanner';
import { formatCalendarDate } from '../../../domain/calendarDates';
import { useRainAdvice } from '../../../hooks/useRainAdvice';
import { useToday } from '../../../hooks/useToday';
import { useAppSelector } from '../../../store/hooks';
import { selectPlotsById } from '../../../store/recordSelectors';
import type { FormControl } from '../useActivityForm';

type Props = { control: FormControl };

export function RainHint({ control }: Props): ReactNode {
  const today = useToday();
  const plotsById = useAppSelector(selectPlotsById);
  const [plotIds, at] = useWatch({ control, name: ['plotIds', 'at'] });
  const advice = useRainAdvice(plotIds[0], at ? formatCalendarDate(new Date(at)) : today);
  if (!advice || plotIds.some((plotId) => plotsById[plotId]?.covered)) return null;
  return <AdviceBanner advice={advice} />;
}
