import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import MagnifierImage from '../../../../assets/illustrations/magnifier.svg';
import type { AnalyticsResponse } from '../../../api/generated';
import { Section } from '../../../components/Section';
import { StateMessage } from '../../../components/StateMessage';
import { Breakdowns } from '../breakdowns/Breakdowns';
import { MonthlyChartCard } from '../breakdowns/MonthlyChartCard';
import { BaselinePrompt } from '../editors/BaselinePrompt';
import type { FigureName } from '../figures/figureFormats';
import { FigureSheet } from '../figures/FigureSheet';
import { GainList } from '../figures/GainList';
import { MetricGrid } from '../figures/MetricGrid';
import { RecommendationList } from '../insights/RecommendationList';
import type { AnalyticsFilter } from '../queries';
import { CropSection } from './CropSection';
import { PracticeSection } from './PracticeSection';
import { RankingSection } from './RankingSection';
import { SavingsHero } from './SavingsHero';

type Props = {
  report: AnalyticsResponse;
  filter: AnalyticsFilter;
  selectedCrop?: string;
  onSelectCrop: (crop: string) => void;
};

export function Overview({ report, filter, selectedCrop, onSelectCrop }: Props): ReactNode {
  const { t } = useTranslation();
  const [explainedFigure, setExplainedFigure] = useState<FigureName>();
  const { totals } = report;

  if (totals.missingReasons.areaM2 === 'no_activity') {
    return (
      <StateMessage
        illustration={MagnifierImage}
        title={t('analytics.noResults.title')}
        message={t('analytics.noResults.message')}
      />
    );
  }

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
      {report.recommendations.length > 0 && (
        <Section title={t('analytics.recommendations.title')}>
          <RecommendationList recommendations={report.recommendations} />
        </Section>
      )}
      <RankingSection practices={report.practices} filter={filter} />
      <CropSection
        report={report}
        filter={filter}
        selectedCrop={selectedCrop}
        onSelectCrop={onSelectCrop}
      />
      <PracticeSection comparisons={report.practices.plotComparisons} />
      <Breakdowns report={report} />
      {explainedFigure && (
        <FigureSheet
          name={explainedFigure}
          report={report}
          onClose={() => setExplainedFigure(undefined)}
        />
      )}
    </>
  );
}
