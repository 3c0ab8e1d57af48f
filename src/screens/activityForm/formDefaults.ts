import isNil from 'lodash/isNil';
import omitBy from 'lodash/omitBy';
import pick from 'lodash/pick';

import { convertToFormValues, EMPTY_ACTIVITY, type FormValues } from './formValues';
import { getDefaultTreatmentValues } from './treatmentValues';
import { getActivityRules } from '../../domain/activityRules';
import type { Activity, Plot } from '../../domain/records';
import type { InputSettings } from '../../domain/units';

export type FormEnvironment = InputSettings & {
  /** The activity being edited or fixed. */
  stored?: Activity;
  plotsById: Record<string, Plot>;
  /** Newest first. */
  activities: Activity[];
};

/** The fields on which the defaults of other fields depend. */
export type Selection = Pick<FormValues, 'type' | 'plotIds' | 'crop'>;

function listPlotCrops({ plotIds }: Selection, { plotsById }: FormEnvironment): string[] {
  return plotIds.flatMap((plotId) => plotsById[plotId]?.crops ?? []);
}

/** A crop is preselected only where one is required and the plot has no other. */
function getDefaultCrop(selection: Selection, environment: FormEnvironment): string | null {
  const [firstCrop = null, ...otherCrops] = listPlotCrops(selection, environment);
  const { requiresCrop } = getActivityRules(selection.type);
  return requiresCrop && otherCrops.length === 0 ? firstCrop : null;
}

/** The unit, count mode and weight per item of the latest activity of the same type and crop. */
function getQuantityDefaults(
  { type, crop }: Selection,
  environment: FormEnvironment,
): Pick<FormValues, 'unit' | 'isCounted' | 'itemWeight'> {
  const latestActivity = environment.activities.find(
    (activity) => activity.type === type && activity.crop === crop && activity.quantity !== null,
  );
  const values = convertToFormValues(latestActivity ?? { ...EMPTY_ACTIVITY, type }, environment);
  return pick(values, 'unit', 'isCounted', 'itemWeight');
}

/** Replaces a unit, count mode or plot list that does not fit `values.type`. */
function constrainToType(values: FormValues, { stored, plotsById }: FormEnvironment): FormValues {
  const { units, requiresCrop, hasItemCount } = getActivityRules(values.type, stored);
  const plotIds = values.plotIds.filter((plotId) => plotId in plotsById);
  return {
    ...values,
    plotIds: requiresCrop ? plotIds.slice(0, 1) : plotIds,
    unit: units.includes(values.unit) ? values.unit : (units[0] ?? values.unit),
    isCounted: hasItemCount && values.isCounted,
  };
}

export function buildInitialValues(
  environment: FormEnvironment,
  defaultPlotId = '',
  prefill: Partial<Activity> = {},
): FormValues {
  const { stored, activities } = environment;
  if (stored) return constrainToType(convertToFormValues(stored, environment), environment);

  const activity: Activity = {
    ...EMPTY_ACTIVITY,
    type: activities[0]?.type ?? EMPTY_ACTIVITY.type,
    plotId: defaultPlotId,
    ...omitBy(prefill, isNil),
    photoUrls: [],
  };
  const values = convertToFormValues(activity, environment);
  values.crop ??= getDefaultCrop(values, environment);
  values.treatment = getDefaultTreatmentValues(values, environment);
  if (activity.quantity === null) {
    const defaults = getQuantityDefaults(values, environment);
    Object.assign(values, defaults, { unit: activity.unit ?? defaults.unit });
  }
  return constrainToType(values, environment);
}

/** True when the crop came from the previous type or plot, and does not fit those of `next`. */
function isCropOutdated(
  previous: Selection,
  next: Selection,
  environment: FormEnvironment,
): boolean {
  const isCropListed = (selection: Selection): boolean =>
    listPlotCrops(selection, environment).some((crop) => crop === previous.crop);

  if (previous.crop === getDefaultCrop(previous, environment)) {
    return next.type !== previous.type || !isCropListed(next);
  }
  return (
    isCropListed(previous) && !isCropListed(next) && listPlotCrops(next, environment).length > 0
  );
}

/** Returns `previous` with `change`. In a new activity, the defaults follow the selection. */
export function applySelection(
  previous: FormValues,
  change: Partial<Selection>,
  environment: FormEnvironment,
): FormValues {
  const values = constrainToType({ ...previous, ...change }, environment);
  if (environment.stored) return values;

  const isTypeChanged = values.type !== previous.type;
  if (!('crop' in change) && isCropOutdated(previous, values, environment)) {
    values.crop = getDefaultCrop(values, environment);
  }

  const isCropChanged = values.crop !== previous.crop;
  if (isCropChanged && previous.crop !== null) {
    Object.assign(values, { variety: '', salePrice: '' });
  }
  if (!isCropChanged && !isTypeChanged) return values;

  // A typed number keeps its unit and mode, but not the previous crop's remembered weight.
  const defaults = getQuantityDefaults(values, environment);
  if ((values.isCounted ? values.itemCount : values.quantity) === '') {
    Object.assign(values, defaults);
  } else if (values.itemWeight === getQuantityDefaults(previous, environment).itemWeight) {
    values.itemWeight = defaults.itemWeight;
  }
  return constrainToType(values, environment);
}
