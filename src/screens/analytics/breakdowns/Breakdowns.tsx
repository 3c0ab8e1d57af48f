import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ShareSection } from './ShareSection';
import { useFigureFormats } from '../figures/useFigureFormats';
import { getFigures, type Report } from '../report';

type Props = { report: Report };

export function Breakdowns({ report }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatLabor } = useFigureFormats();
  const figures = getFigures(report);

  return (
    <>
      <ShareSection
        title={t('analytics.breakdowns.costs')}
        total={formatMoney(figures.costEur)}
        shares={report.costsByLabel.map(({ label, costEur, sharePercent }) => ({
          label: label || t('analytics.breakdowns.noLabel'),
          value: formatMoney(costEur),
          sharePercent,
          tone: 'harvest',
        }))}
      />
      <ShareSection
        title={t('analytics.breakdowns.labor')}
        total={formatLabor(figures.laborMin)}
        shares={report.laborByType.map(({ type, laborMin, sharePercent }) => ({
          label: t(`common.activityTypes.${type}`),
          value: formatLabor(laborMin),
          sharePercent,
          tone: type,
        }))}
      />
    </>
  );
}
