import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NewPlotSheet } from './NewPlotSheet';
import { QuestionRow } from './QuestionRow';
import type { QuestionProps } from './types';
import { Chip } from '../../../components/Chip';
import { PlotSheet } from '../../../components/pickers/PlotSheet';
import { RowGroup } from '../../../components/RowGroup';
import { SwitchRow } from '../../../components/SwitchRow';
import { useFormat } from '../../../hooks/useFormat';
import { useAppSelector } from '../../../store/hooks';
import { selectPlots } from '../../../store/recordSelectors';

type Props = QuestionProps & { unansweredNames: string[] };

export function PlotQuestion({ question, answers, onAnswer, unansweredNames }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatArea } = useFormat();
  const plots = useAppSelector(selectPlots);
  const [openSheet, setOpenSheet] = useState<'area' | 'plot'>();
  const [appliesToAll, setAppliesToAll] = useState(false);
  const name = question.subject ?? '';
  const choice = answers.plots?.find((item) => item.name === name);
  const chosenPlot = plots.find(({ id }) => id === choice?.plotId);
  const otherNames = unansweredNames.filter((otherName) => otherName !== name);

  function setArea(areaM2: number): void {
    const names = appliesToAll ? [name, ...otherNames] : [name];
    onAnswer({ plots: names.map((plotName) => ({ name: plotName, areaM2 })) });
  }

  return (
    <QuestionRow title={name} question={question}>
      <Chip
        icon="scan-outline"
        label={choice?.areaM2 ? formatArea(choice.areaM2) : t('imports.plots.enterArea')}
        isSelected={Boolean(choice?.areaM2)}
        onPress={() => setOpenSheet('area')}
      />
      {plots.length > 0 && (
        <Chip
          trailingIcon="chevron-down"
          label={chosenPlot?.name ?? t('imports.plots.useExisting')}
          isSelected={chosenPlot !== undefined}
          onPress={() => setOpenSheet('plot')}
        />
      )}
      {openSheet === 'area' && (
        <NewPlotSheet
          namedPlot={{ name, areaM2: choice?.areaM2 ?? 0 }}
          onSubmit={({ areaM2 }) => setArea(areaM2)}
          onClose={() => setOpenSheet(undefined)}
        >
          {otherNames.length > 0 && (
            <RowGroup>
              <SwitchRow
                title={t('imports.plots.applyToOthers', { count: otherNames.length })}
                value={appliesToAll}
                onChange={setAppliesToAll}
              />
            </RowGroup>
          )}
        </NewPlotSheet>
      )}
      {openSheet === 'plot' && (
        <PlotSheet
          title={name}
          plots={plots}
          selectedValues={chosenPlot ? [chosenPlot.id] : []}
          onSelect={([plotId]) => onAnswer({ plots: [{ name, plotId }] })}
          onClose={() => setOpenSheet(undefined)}
        />
      )}
    </QuestionRow>
  );
}
