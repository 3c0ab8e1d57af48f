import round from 'lodash/round';
import { z } from 'zod/v3';

import type { FormEnvironment } from './formDefaults';
import { convertToFormValues, type FormValues } from './formValues';
import { labelSchema, optionalLabelSchema } from './labelSchemas';
import { createTreatmentSchema } from './treatmentValues';
import type { CostLine, Language } from '../../api/generated';
import { getActivityRules } from '../../domain/activityRules';
import { calculateCountedWeight, getItemWeightG } from '../../domain/countedHarvests';
import { limits } from '../../domain/limits.generated';
import { createNumberSchema, createOptionalNumberSchema } from '../../domain/numberSchemas';
import type { Activity } from '../../domain/records';
import { convertFromMetric, convertToMetric } from '../../domain/units';

type QuantityFields = Pick<Activity, 'quantity' | 'unit' | 'itemCount'>;

/** The metric fields that the form edits, before they are split among `plotIds`. */
export type FormOutput = Pick<Activity, Extract<keyof FormValues, keyof Activity>> &
  Pick<Activity, 'salePricePerKgEur'> & { plotIds: string[] };

type ParsedQuantity = Record<'quantity' | 'itemCount' | 'itemWeight', number | null> &
  Pick<FormValues, 'unit'>;

const QUANTITY_FIELD_NAMES = ['quantity', 'unit', 'isCounted', 'itemCount', 'itemWeight'] as const;

/** A field that is not shown is neither validated nor saved. */
const hiddenFieldSchema = z.string().transform(() => null);

/** Blank lines are dropped. */
function createCostsSchema(
  language: Language,
): z.ZodType<CostLine[], z.ZodTypeDef, FormValues['costs']> {
  const lineSchema = z
    .object({ label: labelSchema, amount: createOptionalNumberSchema('money', language) })
    .refine(({ label, amount }) => label === '' || amount !== null, {
      path: ['amount'],
      message: 'activityForm.errors.amountRequired',
    });
  return z
    .array(lineSchema)
    .transform((lines) =>
      lines.flatMap(({ label, amount }) => (amount === null ? [] : [{ label, amountEur: amount }])),
    );
}

function convertQuantity(
  { quantity, unit, itemCount, itemWeight }: ParsedQuantity,
  { stored, unitSystem }: FormEnvironment,
): QuantityFields {
  if (itemCount !== null && itemWeight !== null) {
    const storedWeightG = stored && getItemWeightG(stored);
    const itemWeightG =
      storedWeightG && itemWeight === convertFromMetric(storedWeightG, 'g', unitSystem)
        ? storedWeightG
        : convertToMetric(itemWeight, 'g', unitSystem);
    return { ...calculateCountedWeight(itemCount, itemWeightG, unitSystem), itemCount };
  }
  if (quantity === null) return { quantity, unit: null, itemCount: null };
  const metricQuantity = unit === 'unit' ? quantity : convertToMetric(quantity, unit, unitSystem);
  return { quantity: metricQuantity, unit, itemCount: null };
}

/** Returns the stored values whose text is unedited, which a unit round trip could alter. */
function getUneditedFields(values: FormValues, environment: FormEnvironment): Partial<FormOutput> {
  const { stored } = environment;
  if (!stored) return {};

  const { units, hasSalePrice } = getActivityRules(values.type, stored);
  const { quantity, unit, itemCount, salePricePerKgEur } = stored;
  const storedValues = convertToFormValues(stored, environment);
  const isUnedited = (name: keyof FormValues): boolean => values[name] === storedValues[name];
  return {
    ...(units.length > 0 &&
      QUANTITY_FIELD_NAMES.every(isUnedited) && { quantity, unit, itemCount }),
    ...(hasSalePrice && isUnedited('salePrice') && { salePricePerKgEur }),
  };
}

/** `values` decides which fields are shown, and so which the schema reads. */
export function createFormSchema(
  values: FormValues,
  environment: FormEnvironment,
  now: Date,
): z.ZodType<FormOutput, z.ZodTypeDef, FormValues> {
  const { stored, plotsById, language, unitSystem } = environment;
  const rules = getActivityRules(values.type, stored);
  // The server accepts some clock skew, so a stored time can be slightly ahead of `now`.
  const toleranceMs = values.at === stored?.at ? limits.MAX_CLOCK_SKEW_MINUTES * 60_000 : 0;

  return z
    .object({
      type: z.custom<FormValues['type']>(),
      plotIds: z
        .array(z.string())
        .refine((ids) => ids.some((id) => id in plotsById), 'activityForm.errors.plotRequired'),
      crop: z
        .string()
        .nullable()
        .refine((crop) => crop !== null || !rules.requiresCrop, 'activityForm.errors.cropRequired'),
      variety: values.crop === null ? hiddenFieldSchema : optionalLabelSchema,
      quantity:
        rules.units.length === 0 || values.isCounted
          ? hiddenFieldSchema
          : createOptionalNumberSchema('quantity', language).refine(
              (quantity) => quantity !== null || !rules.requiresQuantity,
              'activityForm.errors.quantityRequired',
            ),
      unit: z.custom<FormValues['unit']>(),
      isCounted: z.boolean(),
      itemCount: values.isCounted
        ? createNumberSchema('count', language, 'activityForm.errors.itemCountRequired')
        : hiddenFieldSchema,
      itemWeight: values.isCounted
        ? createNumberSchema('quantity', language, 'activityForm.errors.itemWeightRequired')
        : hiddenFieldSchema,
      at: z
        .string()
        .nullable()
        .transform((at) => at ?? now.toISOString())
        .refine(
          (at) => Date.parse(at) <= now.getTime() + toleranceMs,
          'activityForm.errors.futureDate',
        ),
      laborMin: createOptionalNumberSchema('minutes', language).transform((value) => value ?? 0),
      costs: createCostsSchema(language),
      product: rules.hasProduct ? optionalLabelSchema : hiddenFieldSchema,
      isCompost: z.boolean().transform((isCompost) => isCompost && rules.hasCompostFlag),
      treatment: createTreatmentSchema(values, environment),
      salePrice: rules.hasSalePrice
        ? createOptionalNumberSchema('money', language)
            .transform((price) => price && round(convertToMetric(price, '€/kg', unitSystem), 2))
            .refine((price) => (price ?? 0) <= limits.MAX_NUMBER, 'validation.tooLarge')
        : hiddenFieldSchema,
      note: z.string().trim().max(limits.MAX_NOTE_LENGTH, 'validation.tooLong'),
      photoUrls: z.array(z.string()).max(limits.MAX_PHOTOS, 'activityForm.errors.tooManyPhotos'),
      shared: z.boolean(),
    })
    .transform(({ isCounted, itemWeight, salePrice, ...fields }, context): FormOutput => {
      const quantityFields = convertQuantity({ ...fields, itemWeight }, environment);
      if ((quantityFields.quantity ?? 0) > limits.MAX_NUMBER) {
        const path = [isCounted ? 'itemCount' : 'quantity'];
        context.addIssue({ code: 'custom', path, message: 'validation.tooLarge' });
      }
      return {
        ...fields,
        ...quantityFields,
        salePricePerKgEur: salePrice,
        ...getUneditedFields(values, environment),
      };
    });
}
