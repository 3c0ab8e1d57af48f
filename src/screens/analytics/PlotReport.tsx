import { useState, type ReactNode } from 'react';

import { Breakdowns } from './breakdowns/Breakdowns';
import { MonthlyChartCard } from './breakdowns/MonthlyChartCard';
import { EmptyPeriod } from './EmptyPeriod';
import type { FigureName } from './figures/figureFormats';
import { FigureSheet } from './figures/FigureSheet';
import { GainList } from './figures/GainList';
import { MetricGrid } from './figures/MetricGrid';
import { RankingSection } from './overview/RankingSection';
import type { AnalyticsFilter } from './queries';
import type { AnalyticsResponse } from '../../api/generated';

type Props = { report: AnalyticsResponse; filter: AnalyticsFilter };

/** The margin of one plot, followed by the revenue, crops and costs that make it up. */
export function PlotReport({ report, filter }: Props): ReactNode {
  const [explainedFigure, setExplainedFigure] = useState<FigureName>();
  const { totals } = report;
  if (totals.missingReasons.areaM2 === 'no_activity') return <EmptyPeriod />;

  return (
    <>
      <GainList names={['marginEur']} figures={totals} onExplain={setExplainedFigure} />
      <MetricGrid figures={totals} onExplain={setExplainedFigure} />
      <RankingSection practices={report.practices} filter={filter} />
      <Breakdowns report={report} />
      <MonthlyChartCard months={report.months} figures={totals} />
      {explainedFigure && (
        <FigureSheet
          name={explainedFigure}
          plotId={filter.plotId}
          report={report}
          onClose={() => setExplainedFigure(undefined)}
        />
      )}
    </>
  );
}
