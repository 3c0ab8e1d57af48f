import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NewPlotSheet } from './NewPlotSheet';
import { OptionChips } from './OptionChips';
import { QuestionRow } from './QuestionRow';
import type { QuestionProps } from './types';
import { Chip } from '../../../components/Chip';
import type { Plot } from '../../../domain/records';
import { useRecordCommands } from '../../../hooks/useRecordCommands';
import { useAppSelector } from '../../../store/hooks';
import { selectPlots } from '../../../store/recordSelectors';

export function DefaultPlotQuestion({ question, answers, onAnswer }: QuestionProps): ReactNode {
  const { t } = useTranslation();
  const { saveChanges } = useRecordCommands();
  // A past season can belong to a plot that has since been archived.
  const plots = useAppSelector(selectPlots);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = t('imports.questions.titles.default_plot');

  async function createPlot(plot: Plot): Promise<void> {
    if (await saveChanges([{ kind: 'plot', record: plot }])) onAnswer({ plotId: plot.id });
  }

  return (
    <QuestionRow title={title} question={question}>
      <OptionChips
        title={title}
        options={plots.map(({ id, name }) => ({ value: id, label: name }))}
        value={answers.plotId}
        onClear={() => onAnswer({ plotId: null })}
        onChange={(plotId) => onAnswer({ plotId })}
      />
      <Chip icon="add" label={t('imports.plots.newPlot')} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <NewPlotSheet
          onSubmit={(plot) => void createPlot(plot)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </QuestionRow>
  );
}
