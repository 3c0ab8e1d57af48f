import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { AdviceBanner } from '../../../components/weather/AdviceBanner';
import { formatCalendarDate } from '../../../domain/calendarDates';
import { useRainAdvice } from '../../../hooks/useRainAdvice';
import { useToday } from '../../../hooks/useToday';
import type { FormControl } from '../useActivityForm';

type Props = { control: FormControl };

export function RainHint({ control }: Props): ReactNode {
  const today = useToday();
  const [plotIds, at] = useWatch({ control, name: ['plotIds', 'at'] });
  const advice = useRainAdvice(plotIds, at ? formatCalendarDate(new Date(at)) : today);
  return advice && <AdviceBanner advice={advice} />;
}
