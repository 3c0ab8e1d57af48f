import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AnalyticsResponse } from '../../../api/generated';
import { Section } from '../../../components/Section';
import { Breakdowns } from '../breakdowns/Breakdowns';
import { MonthlyChartCard } from '../breakdowns/MonthlyChartCard';
import { BaselinePrompt } from '../editors/BaselinePrompt';
import { EmptyPeriod } from '../EmptyPeriod';
import type { FigureName } from '../figures/figureFormats';
import { FigureSheet } from '../figures/FigureSheet';
import { GainList } from '../figures/GainList';
import { MetricGrid } from '../figures/MetricGrid';
import type { AnalyticsFilter } from '../queries';
import { CropSection } from './CropSection';
import { PracticeSection } from './PracticeSection';
import { RankingSection } from './RankingSection';
import { RecommendationSection } from './RecommendationSection';
import { SavingsHero } from './SavingsHero';

type Props = {
  report: AnalyticsResponse;
  filter: AnalyticsFilter;
  /** The largest harvest is shown when this crop is not in the report. */
  selectedCrop?: string;
  onSelectCrop: (crop: string) => void;
};

export function Overview({ report, filter, selectedCrop, onSelectCrop }: Props): ReactNode {
  const { t } = useTranslation();
  const [explainedFigure, setExplainedFigure] = useState<FigureName>();
  const { totals } = report;
  const cropFigures = report.crops.find(({ crop }) => crop === selectedCrop) ?? report.crops[0];

  if (totals.missingReasons.areaM2 === 'no_activity') return <EmptyPeriod />;

  return (
    <>
      <SavingsHero figures={totals} onPress={() => setExplainedFigure('savingsEur')} />
      <MetricGrid figures={totals} onExplain={setExplainedFigure} />
      <BaselinePrompt crops={report.crops} />
      <MonthlyChartCard months={report.months} figures={totals} />
      <Section title={t('analytics.gains.title')}>
        <GainList
          names={['marginEur', 'waterSavedL', 'co2SavedKg']}
          figures={totals}
          onExplain={setExplainedFigure}
        />
      </Section>
      <RankingSection practices={report.practices} filter={filter} />
      {cropFigures ? (
        <CropSection
          report={report}
          filter={filter}
          figures={cropFigures}
          onSelectCrop={onSelectCrop}
        />
      ) : (
        <RecommendationSection recommendations={report.recommendations} />
      )}
      <PracticeSection comparisons={report.practices.plotComparisons} />
      <Breakdowns report={report} />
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
