import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { PlotFormControl } from './usePlotForm';
import { ExpandableRow } from '../../components/form/ExpandableRow';
import { TextField } from '../../components/form/TextField';
import { createPlotCountSchema } from '../../domain/plotForm';
import { listSeriesNames } from '../../domain/plotSeries';
import { useLanguage } from '../../hooks/useLanguage';

type Props = { control: PlotFormControl };

export function PlotCountRow({ control }: Props): ReactNode {
  const { t } = useTranslation();
  const [name, countText] = useWatch({ control, name: ['name', 'plotCount'] });
  const { errors } = useFormState({ control, name: 'plotCount' });
  const plotCount = createPlotCountSchema(useLanguage()).safeParse(countText).data ?? 1;
  const names = listSeriesNames(name.trim() || t('plots.plot'), plotCount);

  return (
    <ExpandableRow
      icon="copy-outline"
      title={t('plots.editor.series')}
      summary={plotCount > 1 ? String(plotCount) : t('plots.editor.optional')}
      hasError={errors.plotCount !== undefined}
    >
      <TextField
        control={control}
        name="plotCount"
        label={t('plots.editor.plotCount')}
        hint={
          plotCount > 1
            ? t('plots.editor.seriesPreview', { first: names[0], last: names.at(-1) })
            : t('plots.editor.seriesHint')
        }
        placeholder="1"
        inputMode="numeric"
      />
    </ExpandableRow>
  );
}
