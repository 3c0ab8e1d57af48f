import { zodResolver } from '@hookform/resolvers/zod';
import isEqual from 'lodash/isEqual';
import noop from 'lodash/noop';
import { useEffect, useMemo, useState } from 'react';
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
import { useActivityHistory } from './useActivityHistory';
import type { Activity } from '../../domain/records';
import { useClock } from '../../hooks/useClock';
import { useLanguage } from '../../hooks/useLanguage';
import { useAppSelector } from '../../store/hooks';
import { selectDefaultPlot, selectPlotsById } from '../../store/recordSelectors';
import { selectUnitSystem } from '../../store/sessionSlice';

export type FormControl = Control<FormValues, unknown, FormOutput>;

export type ActivityFormState = {
  form: UseFormReturn<FormValues, unknown, FormOutput>;
  /** The activities as of the start of this entry, newest first. */
  history: Activity[];
  /** Resolves to undefined, after showing the errors, when a value is invalid. */
  validateValues(): Promise<FormOutput | undefined>;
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
  const language = useLanguage();
  const unitSystem = useAppSelector(selectUnitSystem);
  const plotsById = useAppSelector(selectPlotsById);
  const defaultPlot = useAppSelector(selectDefaultPlot);
  const { history, refreshHistory } = useActivityHistory();
  const environment = useMemo(
    (): FormEnvironment => ({ stored, language, unitSystem, plotsById, activities: history }),
    [stored, language, unitSystem, plotsById, history],
  );

  const [defaultValues] = useState(
    () => draftValues ?? buildInitialValues(environment, defaultPlot?.id, prefill),
  );
  const form = useForm<FormValues, unknown, FormOutput>({
    defaultValues,
    resolver: (values, context, options) =>
      zodResolver(createFormSchema(values, environment, getNow()))(values, context, options),
  });
  const { setFocus } = form;
  const { isSubmitted } = form.formState;

  // Focus moves in an effect, because the same change can mount the input.
  const [focusRequest, setFocusRequest] = useState<{ name: keyof FormValues }>();
  useEffect(() => {
    if (focusRequest) setFocus(focusRequest.name);
  }, [focusRequest, setFocus]);

  return useMemo((): ActivityFormState => {
    const { getValues, setValue } = form;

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
      history,
      async validateValues() {
        const values = getValues();
        const schema = createFormSchema(values, environment, getNow());
        const { data } = await schema.safeParseAsync(values);
        // handleSubmit renders every field twice, which would delay a valid entry for no change.
        if (!data) await form.handleSubmit(noop)();
        return data;
      },
      changeSelection(change) {
        updateWithDefaults(applySelection(getValues(), change, environment));
        if (!change.type && getValues('crop')) focusEmptyHarvestQuantity();
      },
      changeProduct: (product) => updateWithDefaults({ ...getValues(), product }),
      toggleCountMode() {
        updateValues({ ...getValues(), isCounted: !getValues('isCounted') });
        focusEmptyHarvestQuantity();
      },
      startNextEntry() {
        refreshHistory();
        form.reset(buildNextValues(getValues()), { keepSubmitCount: true, keepFieldsRef: true });
        focusEmptyHarvestQuantity();
      },
    };
  }, [form, history, refreshHistory, environment, isSubmitted, getNow]);
}
