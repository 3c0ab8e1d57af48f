import { useTranslation } from 'react-i18next';

import type { Plot } from '../../domain/records';
import { useClock } from '../../hooks/useClock';
import { useRecordCommands } from '../../hooks/useRecordCommands';
import { useShowToast } from '../../hooks/useShowToast';

type PlotCommands = Record<
  'makeDefault' | 'archivePlot' | 'restorePlot',
  (plot: Plot) => Promise<void>
>;

export function usePlotCommands(): PlotCommands {
  const { t } = useTranslation();
  const { saveChanges } = useRecordCommands();
  const showToast = useShowToast();
  const getNow = useClock();

  async function updatePlot(plot: Plot, fields: Partial<Plot>, message: string): Promise<void> {
    const record = { ...plot, ...fields };
    if (await saveChanges([{ kind: 'plot', record, original: plot }])) showToast({ message });
  }

  return {
    makeDefault: (plot) =>
      updatePlot(plot, { madeDefaultAt: getNow().toISOString() }, t('plots.toasts.madeDefault')),
    archivePlot: (plot) => updatePlot(plot, { archived: true }, t('plots.toasts.archived')),
    restorePlot: (plot) => updatePlot(plot, { archived: false }, t('plots.toasts.restored')),
  };
}
