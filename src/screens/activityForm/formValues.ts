import { convertToTreatmentValues, type TreatmentValues } from './treatmentValues';
import type { ActivityType, QuantityUnit } from '../../api/generated';
import { getActivityRules } from '../../domain/activityRules';
import { getItemWeightG } from '../../domain/countedHarvests';
import { formatMoneyInput, formatNumberInput } from '../../domain/numbers';
import type { Activity } from '../../domain/records';
import { convertForInput, convertFromMetric, type InputSettings } from '../../domain/units';

/** Numbers are the text of their fields, in the user's language and unit system. */
export type FormValues = {
  type: ActivityType;
  plotIds: string[];
  crop: string | null;
  variety: string;
  quantity: string;
  unit: QuantityUnit;
  isCounted: boolean;
  itemCount: string;
  /** In g or oz. */
  itemWeight: string;
  /** Null stands for the time of the save. */
  at: string | null;
  laborMin: string;
  costs: { label: string; amount: string }[];
  product: string;
  isCompost: boolean;
  treatment: TreatmentValues;
  salePrice: string;
  note: string;
  photoUrls: string[];
  shared: boolean;
};

export const EMPTY_COST_LINE = { label: '', amount: '' };

export const EMPTY_ACTIVITY: Activity = {
  id: '',
  plotId: '',
  at: '',
  type: 'harvest',
  crop: null,
  variety: null,
  quantity: null,
  unit: null,
  itemCount: null,
  laborMin: 0,
  costs: [],
  product: null,
  isCompost: false,
  treatment: null,
  salePricePerKgEur: null,
  note: '',
  photoUrls: [],
  shared: false,
  lat: null,
  lng: null,
};

export function convertToFormValues(
  activity: Activity,
  { language, unitSystem }: InputSettings,
): FormValues {
  const { type, crop, isCompost, note, photoUrls, shared, salePricePerKgEur } = activity;
  const unit = activity.unit ?? getActivityRules(type).units[0] ?? 'kg';
  const costs = activity.costs.map(({ label, amountEur }) => ({
    label,
    amount: formatMoneyInput(amountEur, language),
  }));
  const quantity =
    activity.quantity === null || unit === 'unit'
      ? activity.quantity
      : convertForInput(activity.quantity, unit, unitSystem);
  // The next harvest multiplies this weight, so it keeps every decimal.
  const itemWeightG = getItemWeightG(activity);
  const itemWeight = itemWeightG && convertFromMetric(itemWeightG, 'g', unitSystem);

  return {
    type,
    plotIds: activity.plotId ? [activity.plotId] : [],
    crop,
    variety: activity.variety ?? '',
    quantity: formatNumberInput(quantity, language),
    unit,
    isCounted: activity.itemCount !== null,
    itemCount: formatNumberInput(activity.itemCount, language),
    itemWeight: formatNumberInput(itemWeight, language),
    at: activity.at || null,
    laborMin: formatNumberInput(activity.laborMin || null, language),
    costs: costs.length > 0 ? costs : [EMPTY_COST_LINE],
    product: activity.product ?? '',
    isCompost,
    treatment: convertToTreatmentValues(activity.treatment, { language, unitSystem }),
    salePrice:
      salePricePerKgEur === null
        ? ''
        : formatMoneyInput(convertFromMetric(salePricePerKgEur, '€/kg', unitSystem), language),
    note,
    photoUrls,
    shared,
  };
}

/** Keeps what a series of entries has in common, and clears what would otherwise count twice. */
export function buildNextValues(values: FormValues): FormValues {
  return {
    ...values,
    quantity: '',
    itemCount: '',
    laborMin: '',
    // The total of several plots fits no other selection.
    treatment: values.plotIds.length > 1 ? { ...values.treatment, area: '' } : values.treatment,
    costs: [EMPTY_COST_LINE],
    note: '',
    photoUrls: [],
    shared: false,
  };
}
