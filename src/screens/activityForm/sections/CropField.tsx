import compact from 'lodash/compact';
import union from 'lodash/union';
import { useMemo, useState, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CropImage } from '../../../components/art/CropImage';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { Field } from '../../../components/form/Field';
import { CropSheet } from '../../../components/pickers/CropSheet';
import { listPlotCropIds } from '../../../domain/activityHistory';
import type { Activity } from '../../../domain/records';
import { useCropCatalog } from '../../../hooks/useCropCatalog';
import { useAppSelector } from '../../../store/hooks';
import { selectPlotsById } from '../../../store/recordSelectors';
import { selectUser } from '../../../store/sessionSlice';
import type { FormControl } from '../useActivityForm';

type Props = {
  control: FormControl;
  history: Activity[];
  allowsWholePlot: boolean;
  onChange: (cropId: string | null) => void;
};

const RECENT_CHIP_COUNT = 12;
/** More chips than this push the "Other" chip off the screen. */
const VISIBLE_CHIP_COUNT = 2;

export function CropField({ control, history, allowsWholePlot, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { getCropName } = useCropCatalog();
  const plotsById = useAppSelector(selectPlotsById);
  const profileCropIds = useAppSelector(selectUser).cropTypes;
  const plotIds = useWatch({ control, name: 'plotIds' });
  const {
    field: { value: crop },
    fieldState: { error },
  } = useController({ control, name: 'crop' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [pinnedCropIds, setPinnedCropIds] = useState(compact([crop]));

  // Another plot has other chips, among which the selected crop must stay in view.
  const plotKey = plotIds.join();
  const [pinnedPlotKey, setPinnedPlotKey] = useState(plotKey);
  if (plotKey !== pinnedPlotKey) {
    setPinnedPlotKey(plotKey);
    setPinnedCropIds(compact([crop]));
  }

  const suggestedCropIds = useMemo(() => {
    const plots = compact(plotIds.map((plotId) => plotsById[plotId]));
    const hasListedCrops = plots.some(({ crops }) => crops.length > 0);
    return union(listPlotCropIds(plots, history), hasListedCrops ? [] : profileCropIds);
  }, [plotIds, plotsById, history, profileCropIds]);
  const chipCropIds = union(
    pinnedCropIds,
    suggestedCropIds.slice(0, RECENT_CHIP_COUNT),
    compact([crop]),
  );
  const chipCount = chipCropIds.length + Number(allowsWholePlot);
  const openSheet = (): void => setIsSheetOpen(true);

  function selectFromSheet(cropIds: string[]): void {
    setPinnedCropIds(union(cropIds, pinnedCropIds));
    onChange(cropIds[0] ?? null);
  }

  return (
    <Field
      label={t('activityForm.crop.label')}
      errorKey={error?.message}
      action={
        chipCount > VISIBLE_CHIP_COUNT
          ? { label: t('activityForm.crop.all'), onPress: openSheet }
          : undefined
      }
    >
      {/* A new key scrolls back to the start, where a pinned crop appears. */}
      <ChipRow key={`${plotKey} ${pinnedCropIds.join()}`}>
        {allowsWholePlot && (
          <Chip
            role="radio"
            label={t('common.wholePlot')}
            isSelected={crop === null}
            onPress={() => onChange(null)}
          />
        )}
        {chipCropIds.map((cropId) => (
          <Chip
            key={cropId}
            role="radio"
            label={getCropName(cropId)}
            image={<CropImage cropId={cropId} />}
            isSelected={cropId === crop}
            onPress={() => onChange(cropId)}
          />
        ))}
        <Chip icon="search" label={t('activityForm.crop.other')} onPress={openSheet} />
      </ChipRow>
      {isSheetOpen && (
        <CropSheet
          title={t('activityForm.crop.sheetTitle')}
          selectedValues={compact([crop])}
          onSelect={selectFromSheet}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Field>
  );
}
