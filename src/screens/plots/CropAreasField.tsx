import range from 'lodash/range';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CropAreaRow } from './CropAreaRow';
import type { PlotFormControl } from './usePlotForm';
import type { CropArea } from '../../api/generated';
import { AppText } from '../../components/AppText';
import { ExpandableRow } from '../../components/form/ExpandableRow';
import { SeasonPicker } from '../../components/plots/SeasonPicker';
import { useSeasons } from '../../components/plots/useSeasons';
import { RowGroup } from '../../components/RowGroup';
import { formatNumberInput } from '../../domain/numbers';
import {
  findCropAreaM2,
  isSameCropSeason,
  listSeasonCrops,
  type CropSeason,
} from '../../domain/plots';
import { convertForInput, getUnitSymbol } from '../../domain/units';
import { useLanguage } from '../../hooks/useLanguage';
import { useAppSelector } from '../../store/hooks';
import { selectUnitSystem } from '../../store/sessionSlice';

type Props = {
  control: PlotFormControl;
  crops: string[];
  storedAreas: CropArea[];
  /** The season whose fields are shown. */
  season: number;
  onSeasonChange: (season: number) => void;
};

const PAST_SEASON_COUNT = 10;

export function CropAreasField({
  control,
  crops,
  storedAreas,
  season,
  onSeasonChange,
}: Props): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const unitSystem = useAppSelector(selectUnitSystem);
  const { currentSeason } = useSeasons();
  const {
    field: { value: edits, onChange },
    formState: { errors },
  } = useController({ control, name: 'cropAreaEdits' });

  const cropAreas = [...storedAreas, ...edits];
  if (crops.length === 0 && cropAreas.length === 0) return null;
  const firstSeason = Math.min(
    currentSeason - PAST_SEASON_COUNT,
    ...storedAreas.map((item) => item.season),
  );

  function renderRow(cropSeason: CropSeason): ReactNode {
    const editIndex = edits.findIndex((edit) => isSameCropSeason(edit, cropSeason));
    const storedAreaM2 = findCropAreaM2(storedAreas, cropSeason);
    const storedValue = storedAreaM2 && convertForInput(storedAreaM2, 'm²', unitSystem);

    function setAreaText(area: string): void {
      // An edit keeps its index, which its error is stored under.
      const nextEdits = [...edits];
      nextEdits[editIndex === -1 ? edits.length : editIndex] = { ...cropSeason, area };
      onChange(nextEdits);
    }

    return (
      <CropAreaRow
        key={cropSeason.crop}
        crop={cropSeason.crop}
        value={edits[editIndex]?.area ?? formatNumberInput(storedValue, language)}
        unitSymbol={getUnitSymbol('m²', unitSystem)}
        errorKey={errors.cropAreaEdits?.[editIndex]?.area?.message}
        onChange={setAreaText}
      />
    );
  }

  const seasonCrops = listSeasonCrops({ crops, cropAreas }, season);
  return (
    <RowGroup>
      <ExpandableRow
        icon="pie-chart-outline"
        title={t('plots.editor.cropAreas')}
        summary={t('plots.editor.optional')}
        hasError={errors.cropAreaEdits !== undefined}
      >
        <AppText variant="caption" color="muted">
          {t('plots.editor.cropAreasHint')}
        </AppText>
        <SeasonPicker
          seasons={range(currentSeason + 1, firstSeason - 1)}
          value={season}
          onChange={onSeasonChange}
        />
        {seasonCrops.map((crop) => renderRow({ crop, season }))}
      </ExpandableRow>
    </RowGroup>
  );
}
