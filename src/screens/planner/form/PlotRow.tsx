import compact from 'lodash/compact';
import union from 'lodash/union';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { TaskFormControl } from './taskFormSchema';
import { ListRow } from '../../../components/ListRow';
import { PlotSheet } from '../../../components/pickers/PlotSheet';
import { useAppSelector } from '../../../store/hooks';
import { selectActivePlots, selectPlotsById } from '../../../store/recordSelectors';

type Props = { control: TaskFormControl };

export function PlotRow({ control }: Props): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'plotId' });
  const activePlots = useAppSelector(selectActivePlots);
  const plot = useAppSelector((state) => selectPlotsById(state)[field.value ?? '']);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ListRow
        icon="location-outline"
        title={t('planner.form.plot')}
        value={plot?.name ?? t('planner.form.noPlot')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <PlotSheet
          title={t('planner.form.plot')}
          plots={union(activePlots, compact([plot]))}
          emptyOptionLabel={t('planner.form.noPlot')}
          selectedValues={compact([plot?.id])}
          onSelect={([plotId = null]) => field.onChange(plotId)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
