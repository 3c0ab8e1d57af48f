import { zodResolver } from '@hookform/resolvers/zod';
import isEqual from 'lodash/isEqual';
import { useEffect, useState } from 'react';
import { useForm, type Control, type UseFormReturn } from 'react-hook-form';

import {
  applySelection,
  buildInitialValues,
  type FormEnvironment,
  type Selection,
} from './formDefaults';
import { createFormSchema, type FormOutput } from './formSchema';
import { buildNextValues, type FormValues } from './formValues';
import { applyTreatmentDefaults } from './treatmentValues';
import type { Activity } from '../../domain/records';
import { useClock } from '../../hooks/useClock';
import { useLanguage } from '../../hooks/useLanguage';
import { useAppSelector } from '../../store/hooks';
import { selectActivities, selectDefaultPlot, selectPlotsById } from '../../store/recordSelectors';
import { selectUnitSystem } from '../../store/sessionSlice';

export type FormControl = Control<FormValues, unknown, FormOutput>;

type ActivityFormState = {
  form: UseFormReturn<FormValues, unknown, FormOutput>;
  changeSelection(change: Partial<Selection>): void;
  changeProduct(product: string): void;
  toggleCountMode(): void;
  startNextEntry(): void;
};

export function useActivityForm(
  stored?: Activity,
  prefill?: Partial<Activity>,
  draftValues?: FormValues,
): ActivityFormState {
  const getNow = useClock();
  const defaultPlot = useAppSelector(selectDefaultPlot);
  const environment: FormEnvironment = {
    stored,
    language: useLanguage(),
    unitSystem: useAppSelector(selectUnitSystem),
    plotsById: useAppSelector(selectPlotsById),
    activities: useAppSelector(selectActivities),
  };

  const [defaultValues] = useState(
    () => draftValues ?? buildInitialValues(environment, defaultPlot?.id, prefill),
  );
  const form = useForm<FormValues, unknown, FormOutput>({
    defaultValues,
    resolver: (values, context, options) =>
      zodResolver(createFormSchema(values, environment, getNow()))(values, context, options),
  });
  const { getValues, setValue, setFocus } = form;
  const { isSubmitted } = form.formState;

  // Focus moves in an effect, because the same change can mount the input.
  const [focusRequest, setFocusRequest] = useState<{ name: keyof FormValues }>();
  useEffect(() => {
    if (focusRequest) setFocus(focusRequest.name);
  }, [focusRequest, setFocus]);

  function focusEmptyHarvestQuantity(): void {
    const values = getValues();
    const name = values.isCounted ? 'itemCount' : 'quantity';
    if (values.type === 'harvest' && values[name] === '') setFocusRequest({ name });
  }

  function updateValues(values: FormValues): void {
    for (const name of Object.keys(values) as (keyof FormValues)[]) {
      if (!isEqual(values[name], getValues(name))) {
        setValue(name, values[name], { shouldDirty: true });
      }
    }
    if (isSubmitted) void form.trigger();
  }

  function updateWithDefaults(values: FormValues): void {
    updateValues(applyTreatmentDefaults(getValues(), values, environment));
  }

  return {
    form,
    changeSelection(change) {
      updateWithDefaults(applySelection(getValues(), change, environment));
      if (change.crop) focusEmptyHarvestQuantity();
    },
    changeProduct: (product) => updateWithDefaults({ ...getValues(), product }),
    toggleCountMode() {
      updateValues({ ...getValues(), isCounted: !getValues('isCounted') });
      focusEmptyHarvestQuantity();
    },
    startNextEntry() {
      form.reset(buildNextValues(getValues()), { keepSubmitCount: true, keepFieldsRef: true });
      focusEmptyHarvestQuantity();
    },
  };
}
