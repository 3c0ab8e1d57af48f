import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent } from 'react';
import { useForm, type Control, type UseFormReturn } from 'react-hook-form';

import { useSeasons } from '../../components/plots/useSeasons';
import {
  buildPlotFormValues,
  createPlotSeriesSchema,
  formatMeasuredAreaInput,
  type PlotFormOutput,
  type PlotFormValues,
} from '../../domain/plotForm';
import { findCropAreaError, type PlotLocation } from '../../domain/plots';
import { calculateAreaM2 } from '../../domain/polygons';
import type { Plot } from '../../domain/records';
import { useLanguage } from '../../hooks/useLanguage';
import { useAppSelector } from '../../store/hooks';
import { selectUnitSystem } from '../../store/sessionSlice';

export type PlotFormControl = Control<PlotFormValues, unknown, PlotFormOutput>;

/** Each new `pickedLocation` replaces the location. If it has a polygon, it also fills the area. */
export function usePlotForm(
  initialPlot: Plot,
  pickedLocation: PlotLocation | undefined,
): UseFormReturn<PlotFormValues, unknown, PlotFormOutput> {
  const settings = { language: useLanguage(), unitSystem: useAppSelector(selectUnitSystem) };
  const { currentSeason } = useSeasons();
  // Past seasons are exempt, since the plot may have been larger then.
  const schema = createPlotSeriesSchema(initialPlot, settings).refine(
    ({ plot }) =>
      plot.areaM2 >= initialPlot.areaM2 ||
      !plot.cropAreas.some(
        ({ season, areaM2 }) => season >= currentSeason && findCropAreaError(plot, areaM2),
      ),
    { path: ['area'], message: 'plots.errors.areaBelowCropArea' },
  );
  const form = useForm<PlotFormValues, unknown, PlotFormOutput>({
    defaultValues: buildPlotFormValues(initialPlot, settings),
    resolver: zodResolver(schema),
  });

  const applyLocation = useEffectEvent((location: PlotLocation) => {
    form.setValue('location', location, { shouldDirty: true });
    if (!location.polygon) return;
    const areaM2 = calculateAreaM2(location.polygon);
    const { area, areaUnit } = formatMeasuredAreaInput(areaM2, settings);
    form.setValue('areaUnit', areaUnit, { shouldDirty: true });
    form.setValue('area', area, { shouldDirty: true, shouldValidate: true });
  });

  useEffect(() => {
    if (pickedLocation) applyLocation(pickedLocation);
  }, [pickedLocation]);

  return form;
}
