import { useNavigation } from '@react-navigation/native';
import compact from 'lodash/compact';
import difference from 'lodash/difference';
import union from 'lodash/union';
import xor from 'lodash/xor';
import { useMemo, useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { Field } from '../../../components/form/Field';
import { PlotSheet } from '../../../components/pickers/PlotSheet';
import type { LabeledAction } from '../../../components/TextButton';
import { sortPlotsByRecency } from '../../../domain/activityHistory';
import type { Activity } from '../../../domain/records';
import { useAppSelector } from '../../../store/hooks';
import { selectActivePlots, selectPlotsById } from '../../../store/recordSelectors';
import type { FormControl } from '../useActivityForm';

type Props = {
  control: FormControl;
  history: Activity[];
  allowsMultiple: boolean;
  onChange: (plotIds: string[]) => void;
};

const RECENT_CHIP_COUNT = 8;
/** More chips than this overflow the screen's width. */
const VISIBLE_CHIP_COUNT = 3;

export function PlotField({ control, history, allowsMultiple, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const plotsById = useAppSelector(selectPlotsById);
  const activePlots = useAppSelector(selectActivePlots);
  const {
    field: { value: plotIds },
    fieldState: { error },
  } = useController({ control, name: 'plotIds' });
  const [sheetMode, setSheetMode] = useState<'single' | 'multiple'>();
  const [pinnedPlotIds, setPinnedPlotIds] = useState(plotIds);

  const recentPlots = useMemo(
    () => sortPlotsByRecency(activePlots, history),
    [activePlots, history],
  );
  const pinnedPlots = compact(pinnedPlotIds.map((plotId) => plotsById[plotId]));
  const chipPlots = union(pinnedPlots, recentPlots.slice(0, RECENT_CHIP_COUNT));
  const otherPlots = difference(recentPlots, chipPlots);
  const isMultiple = plotIds.length > 1;

  function getAction(): LabeledAction | undefined {
    if (chipPlots.length === 0) {
      const onPress = (): void => navigation.navigate('PlotEditor');
      return { label: t('activityForm.plot.add'), onPress };
    }
    if (allowsMultiple && chipPlots.length > 1) {
      return { label: t('activityForm.plot.multiple'), onPress: () => setSheetMode('multiple') };
    }
    if (chipPlots.length <= VISIBLE_CHIP_COUNT) return undefined;
    return { label: t('activityForm.plot.all'), onPress: () => setSheetMode('single') };
  }

  function selectFromSheet(selectedIds: string[]): void {
    setPinnedPlotIds(union(selectedIds, pinnedPlotIds));
    onChange(selectedIds);
  }

  return (
    <Field
      label={
        isMultiple
          ? t('activityForm.plot.count', { count: plotIds.length })
          : t('activityForm.plot.label')
      }
      hint={isMultiple ? t('activityForm.plot.splitHint') : undefined}
      action={getAction()}
      errorKey={error?.message}
    >
      {/* A new key scrolls back to the start, where a choice from the sheet appears. */}
      <ChipRow key={pinnedPlotIds.join()}>
        {chipPlots.map(({ id, name }) => (
          <Chip
            key={id}
            role={isMultiple ? 'checkbox' : 'radio'}
            label={name}
            icon={isMultiple && plotIds.includes(id) ? 'checkmark' : undefined}
            isSelected={plotIds.includes(id)}
            onPress={() => onChange(isMultiple ? xor(plotIds, [id]) : [id])}
          />
        ))}
        {otherPlots.length > 0 && (
          <Chip
            icon="search"
            label={t('activityForm.plot.other')}
            onPress={() => setSheetMode(isMultiple ? 'multiple' : 'single')}
          />
        )}
      </ChipRow>
      {sheetMode && (
        <PlotSheet
          title={t(`activityForm.plot.sheetTitle.${sheetMode}`)}
          plots={[...chipPlots, ...otherPlots]}
          selectedValues={plotIds}
          isMultiple={sheetMode === 'multiple'}
          selectAllLabel={t('activityForm.plot.selectAll')}
          onSelect={selectFromSheet}
          onClose={() => setSheetMode(undefined)}
        />
      )}
    </Field>
  );
}
