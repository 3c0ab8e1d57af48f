import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CropHero } from './CropHero';
import { CropSettings } from './CropSettings';
import type { CropAnalyticsResponse } from '../../../api/generated';
import { Section } from '../../../components/Section';
import { Breakdowns } from '../breakdowns/Breakdowns';
import { MonthlyChartCard } from '../breakdowns/MonthlyChartCard';
import { BaselinePrompt } from '../editors/BaselinePrompt';
import type { FigureName } from '../figures/figureFormats';
import { FigureSheet } from '../figures/FigureSheet';
import { GainList } from '../figures/GainList';
import { MetricGrid } from '../figures/MetricGrid';
import { CropInsights } from '../insights/CropInsights';
import { PracticeCard } from '../insights/PracticeCard';

type Props = { report: CropAnalyticsResponse; plotId?: string };

export function CropReport({ report, plotId }: Props): ReactNode {
  const { t } = useTranslation();
  const [explainedFigure, setExplainedFigure] = useState<FigureName>();
  const { figures, plotComparison, seasonComparison } = report;

  return (
    <>
      <CropHero
        figures={figures}
        yieldChange={report.yieldChange}
        hint={t('analytics.calculation')}
        onPress={() => setExplainedFigure('yieldKgPerM2')}
      />
      <BaselinePrompt crops={[figures]} />
      <CropInsights report={report} />
      <CropSettings report={report} />
      <Section title={t('analytics.crop.allFigures')}>
        <MetricGrid figures={figures} onExplain={setExplainedFigure} />
        <GainList
          names={['savingsEur', 'marginEur', 'waterSavedL', 'co2SavedKg']}
          figures={figures}
          onExplain={setExplainedFigure}
        />
      </Section>
      <MonthlyChartCard months={report.months} figures={figures} />
      <Breakdowns report={report} />
      {(plotComparison || seasonComparison) && (
        <Section title={t('analytics.practices.title')}>
          {plotComparison && <PracticeCard comparison={plotComparison} />}
          {seasonComparison && <PracticeCard comparison={seasonComparison} />}
        </Section>
      )}
      {explainedFigure && (
        <FigureSheet
          name={explainedFigure}
          plotId={plotId}
          report={report}
          onClose={() => setExplainedFigure(undefined)}
        />
      )}
    </>
  );
}
