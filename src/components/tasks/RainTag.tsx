import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRainAdvice } from '../../hooks/useRainAdvice';
import { Tag } from '../Tag';

type Props = {
  plotId: string | null;
  date: string;
  /** Shown instead when the forecast gives no reason to skip watering. */
  fallback: ReactNode;
};

export function RainTag({ plotId, date, fallback }: Props): ReactNode {
  const { t } = useTranslation();
  const advice = useRainAdvice([plotId], date);
  return advice ? <Tag tone="watering" icon="rainy" label={t('planner.rainTag')} /> : fallback;
}
