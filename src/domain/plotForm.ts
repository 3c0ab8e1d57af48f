/** The plot editor's values and their conversion to a plot. Error messages are i18n keys. */
import round from 'lodash/round';
import { z } from 'zod/v3';

import { limits } from './limits.generated';
import { formatNumberInput } from './numbers';
import { createNumberSchema, createOptionalNumberSchema } from './numberSchemas';
import {
  findCropAreaError,
  getDefaultLocation,
  getPlotLocation,
  PLOT_KINDS,
  setCropArea,
  type CropSeason,
  type PlotLocation,
} from './plots';
import { listSeriesNames, MAX_SERIES_LENGTH } from './plotSeries';
import type { Plot } from './records';
import {
  convertForInput,
  convertToMetric,
  getAreaUnit,
  M2_PER_HECTARE,
  type InputSettings,
} from './units';
import type { AreaUnit, Language, UnitSystem, UserResponse } from '../api/generated';

export const AREA_UNITS = ['m²', 'ha'] as const;

export type AreaInput = { area: string; areaUnit: AreaUnit };

export type PlotFormValues = Pick<Plot, 'name' | 'kind' | 'covered' | 'crops'> &
  AreaInput & {
    location: PlotLocation;
    /** The number of identical plots to create. Empty stands for 1. */
    plotCount: string;
    /** Only the fields that were typed in, so that the others keep their stored values. */
    cropAreaEdits: (CropSeason & { area: string })[];
  };

export type PlotFormOutput = { plot: Plot; plotCount: number };

const M2_PER_UNIT = { 'm²': 1, ha: M2_PER_HECTARE };
/** The 6 decimals of a stored area, in hectares. */
const MAX_INPUT_DECIMALS = 10;

/** Returns the plot that an empty form starts from. Its `areaM2` of 0 shows as an empty field. */
export function createBlankPlot(user: UserResponse, id: string, now: Date): Plot {
  return {
    id,
    createdAt: now.toISOString(),
    name: '',
    kind: user.skillLevel === 'pro' ? 'market_garden' : 'vegetable_garden',
    areaM2: 0,
    ...getDefaultLocation(user),
    crops: [],
    cropAreas: [],
    covered: false,
    archived: false,
    madeDefaultAt: null,
  };
}

function convertFromM2(areaM2: number, unit: AreaUnit, unitSystem: UnitSystem): number {
  return round(convertForInput(areaM2 / M2_PER_UNIT[unit], unit, unitSystem), MAX_INPUT_DECIMALS);
}

/** Without `enteredUnit`, uses hectares or acres from one upward. */
export function formatAreaInput(
  areaM2: number,
  { language, unitSystem }: InputSettings,
  enteredUnit?: AreaUnit | null,
): AreaInput {
  const areaUnit = enteredUnit ?? getAreaUnit(areaM2, unitSystem);
  const value = convertFromM2(areaM2, areaUnit, unitSystem);
  return { area: formatNumberInput(areaM2 > 0 ? value : null, language), areaUnit };
}

/** Rounds the area of a drawn polygon, whose decimals are below the precision of a tap. */
export function formatMeasuredAreaInput(
  areaM2: number,
  { language, unitSystem }: InputSettings,
): AreaInput {
  const areaUnit = getAreaUnit(areaM2, unitSystem);
  const value = convertFromM2(areaM2, areaUnit, unitSystem);
  return { area: formatNumberInput(round(value, value < 100 ? 2 : 0), language), areaUnit };
}

export function buildPlotFormValues(plot: Plot, settings: InputSettings): PlotFormValues {
  const { name, kind, covered, crops } = plot;
  return {
    name,
    kind,
    covered,
    crops,
    ...formatAreaInput(plot.areaM2, settings, plot.areaUnit),
    location: getPlotLocation(plot),
    plotCount: '',
    cropAreaEdits: [],
  };
}

export function createPlotCountSchema(language: Language): z.ZodType<number, z.ZodTypeDef, string> {
  return createOptionalNumberSchema('count', language)
    .transform((count) => count ?? 1)
    .refine((count) => count <= MAX_SERIES_LENGTH, 'plots.errors.tooManyPlots');
}

/** The output's `plot` is `initialPlot` with the form's values applied. */
export function createPlotSeriesSchema(
  initialPlot: Plot,
  { language, unitSystem }: InputSettings,
): z.ZodType<PlotFormOutput, z.ZodTypeDef, PlotFormValues> {
  const initialUnit = initialPlot.areaUnit ?? getAreaUnit(initialPlot.areaM2, unitSystem);

  function convertToM2(area: number, unit: AreaUnit): number {
    // The stored area is kept exactly, since a round trip through imperial units would alter it.
    return area === convertFromM2(initialPlot.areaM2, unit, unitSystem)
      ? initialPlot.areaM2
      : convertToMetric(area * M2_PER_UNIT[unit], unit, unitSystem);
  }

  return z
    .object({
      name: z
        .string()
        .trim()
        .min(1, 'plots.errors.nameRequired')
        .max(limits.MAX_NAME_LENGTH, 'validation.tooLong'),
      kind: z.enum(PLOT_KINDS),
      covered: z.boolean(),
      crops: z.array(z.string()).max(limits.MAX_CROPS, 'plots.errors.tooManyCrops'),
      area: createNumberSchema('quantity', language, 'plots.errors.areaRequired'),
      areaUnit: z.enum(AREA_UNITS),
      location: z.custom<PlotLocation>(),
      plotCount: createPlotCountSchema(language),
      cropAreaEdits: z.array(
        z.object({
          crop: z.string(),
          season: z.number(),
          area: createOptionalNumberSchema('quantity', language),
        }),
      ),
    })
    .transform(({ area, areaUnit, location, plotCount, cropAreaEdits, ...fields }, context) => {
      let plot: Plot = {
        ...initialPlot,
        ...fields,
        ...location,
        areaM2: convertToM2(area, areaUnit),
      };
      if (plot.areaM2 !== initialPlot.areaM2 || areaUnit !== initialUnit) plot.areaUnit = areaUnit;
      if (plot.areaM2 > limits.MAX_NUMBER) {
        context.addIssue({ code: 'custom', path: ['area'], message: 'validation.tooLarge' });
      }
      if (
        listSeriesNames(plot.name, plotCount).some((name) => name.length > limits.MAX_NAME_LENGTH)
      ) {
        context.addIssue({ code: 'custom', path: ['name'], message: 'validation.tooLong' });
      }
      for (const [index, edit] of cropAreaEdits.entries()) {
        const areaM2 = edit.area === null ? null : convertToM2(edit.area, 'm²');
        const message = findCropAreaError(plot, areaM2);
        if (message) {
          context.addIssue({ code: 'custom', path: ['cropAreaEdits', index, 'area'], message });
        }
        plot = setCropArea(plot, edit, areaM2);
      }
      return { plot, plotCount };
    });
}

/** For a form without a `plotCount` field. */
export function createPlotFormSchema(
  initialPlot: Plot,
  settings: InputSettings,
): z.ZodType<Plot, z.ZodTypeDef, PlotFormValues> {
  return createPlotSeriesSchema(initialPlot, settings).transform(({ plot }) => plot);
}
