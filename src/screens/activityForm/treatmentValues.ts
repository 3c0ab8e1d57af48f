/** The treatment details of the form: their text, their defaults and their schema. */
import compact from 'lodash/compact';
import isEqual from 'lodash/isEqual';
import { z } from 'zod/v3';

import type { FormEnvironment } from './formDefaults';
import type { FormValues } from './formValues';
import { optionalLabelSchema } from './labelSchemas';
import type { ActivityType, Treatment } from '../../api/generated';
import { limits } from '../../domain/limits.generated';
import { formatNumberInput } from '../../domain/numbers';
import { createOptionalNumberSchema } from '../../domain/numberSchemas';
import { AREA_UNITS, formatAreaInput, type AreaInput } from '../../domain/plotForm';
import type { Activity } from '../../domain/records';
import {
  EMPTY_TREATMENT,
  getTreatmentDefaults,
  getWholeArea,
  type TreatedArea,
} from '../../domain/treatments';
import { convertToMetric, M2_PER_HECTARE, type InputSettings } from '../../domain/units';

const TEXT_FIELD_NAMES = [
  'authorizationNumber',
  'target',
  'growthStage',
  'preHarvestIntervalDays',
] as const;

export type TreatmentValues = Record<(typeof TEXT_FIELD_NAMES)[number], string> & AreaInput;

/** While `stored` keeps its type, it also keeps its details. */
export function hasTreatmentDetails(type: ActivityType, stored?: Activity): boolean {
  return type === 'treatment' || (stored?.type === type && stored.treatment !== null);
}

export function formatTreatedAreaInput(
  { treatedAreaM2, treatedAreaUnit }: TreatedArea,
  settings: InputSettings,
): AreaInput {
  return formatAreaInput(treatedAreaM2 ?? 0, settings, treatedAreaUnit);
}

export function convertToTreatmentValues(
  treatment: Treatment | null,
  settings: InputSettings,
): TreatmentValues {
  return {
    authorizationNumber: treatment?.authorizationNumber ?? '',
    target: treatment?.target ?? '',
    growthStage: treatment?.growthStage ?? '',
    preHarvestIntervalDays: formatNumberInput(
      treatment?.preHarvestIntervalDays ?? null,
      settings.language,
    ),
    ...formatTreatedAreaInput(treatment ?? EMPTY_TREATMENT, settings),
  };
}

export function getDefaultTreatmentValues(
  values: FormValues,
  environment: FormEnvironment,
): TreatmentValues {
  return convertToTreatmentValues(
    getTreatmentDefaults(values, environment.activities),
    environment,
  );
}

function isSameArea(first: AreaInput, second: AreaInput): boolean {
  return first.area === second.area && first.areaUnit === second.areaUnit;
}

/** In a new activity, each detail that was not typed follows the product, crop and plot. */
export function applyTreatmentDefaults(
  previous: FormValues,
  values: FormValues,
  environment: FormEnvironment,
): FormValues {
  if (environment.stored) return values;

  const previousDefaults = getDefaultTreatmentValues(previous, environment);
  const defaults = getDefaultTreatmentValues(values, environment);
  const { area, areaUnit } = isSameArea(values.treatment, previousDefaults)
    ? defaults
    : values.treatment;
  const treatment = { ...values.treatment, area, areaUnit };
  for (const name of TEXT_FIELD_NAMES) {
    if (treatment[name].trim() === previousDefaults[name]) treatment[name] = defaults[name];
  }
  return { ...values, treatment };
}

/** Returns the exact area behind a text that the form filled in, which imperial units round. */
function findFilledArea(values: FormValues, environment: FormEnvironment): TreatedArea | undefined {
  const { stored, activities, plotsById } = environment;
  return compact<TreatedArea>([
    stored ? stored.treatment : getTreatmentDefaults(values, activities),
    getWholeArea(compact(values.plotIds.map((plotId) => plotsById[plotId]))),
  ]).find(
    (area) =>
      area.treatedAreaM2 && isSameArea(values.treatment, formatTreatedAreaInput(area, environment)),
  );
}

/** The output is null when every field is blank or hidden. */
export function createTreatmentSchema(
  values: FormValues,
  environment: FormEnvironment,
): z.ZodType<Treatment | null, z.ZodTypeDef, TreatmentValues> {
  const { stored, language, unitSystem } = environment;
  if (!hasTreatmentDetails(values.type, stored))
    return z.custom<TreatmentValues>().transform(() => null);

  const filledArea = findFilledArea(values, environment);

  return z
    .object({
      authorizationNumber: optionalLabelSchema,
      target: optionalLabelSchema,
      growthStage: optionalLabelSchema,
      preHarvestIntervalDays: createOptionalNumberSchema('minutes', language).refine(
        (dayCount) => (dayCount ?? 0) <= limits.MAX_PRE_HARVEST_INTERVAL_DAYS,
        'treatments.form.intervalTooLong',
      ),
      area: createOptionalNumberSchema('quantity', language)
        .transform((area) => {
          const { areaUnit } = values.treatment;
          return (
            area &&
            convertToMetric(areaUnit === 'ha' ? area * M2_PER_HECTARE : area, areaUnit, unitSystem)
          );
        })
        .refine((areaM2) => (areaM2 ?? 0) <= limits.MAX_NUMBER, 'validation.tooLarge'),
      areaUnit: z.enum(AREA_UNITS),
    })
    .transform(({ area, areaUnit, ...fields }) => {
      const typedUnit = area === null ? null : areaUnit;
      const treatment = {
        ...fields,
        treatedAreaM2: filledArea?.treatedAreaM2 ?? area,
        treatedAreaUnit: filledArea ? (filledArea.treatedAreaUnit ?? null) : typedUnit,
      };
      // A stored treatment may omit treatedAreaUnit, and adding it as null would count as an edit.
      if (isEqual(treatment, { ...EMPTY_TREATMENT, ...stored?.treatment })) {
        return stored?.treatment ?? null;
      }
      return isEqual(treatment, EMPTY_TREATMENT) ? null : treatment;
    });
}
