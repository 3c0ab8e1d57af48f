import round from 'lodash/round';
import type { z } from 'zod/v3';

import { formatNumberInput } from '../../../domain/numbers';
import { createOptionalNumberSchema } from '../../../domain/numberSchemas';
import {
  convertForInput,
  convertToMetric,
  getUnitSymbol,
  type MetricUnit,
} from '../../../domain/units';
import { useLanguage } from '../../../hooks/useLanguage';
import { useAppSelector } from '../../../store/hooks';
import { selectUnitSystem } from '../../../store/sessionSlice';

type MeasureInput = {
  symbol: string;
  formatInput(storedValue: number | null): string;
  /** Parses to a metric value. An unedited field gives `storedValue` exactly. */
  createSchema(storedValue: number | null): z.ZodType<number | null, z.ZodTypeDef, string>;
};

/** An optional number field in the user's unit system, for a value that is stored in `unit`. */
export function useMeasureInput(unit: MetricUnit, kind: 'money' | 'quantity'): MeasureInput {
  const language = useLanguage();
  const system = useAppSelector(selectUnitSystem);
  const roundValue = (value: number): number => (kind === 'money' ? round(value, 2) : value);
  const convertStored = (value: number | null): number | null =>
    value === null ? null : roundValue(convertForInput(value, unit, system));

  return {
    symbol: getUnitSymbol(unit, system),
    formatInput: (storedValue) => formatNumberInput(convertStored(storedValue), language),
    createSchema: (storedValue) =>
      createOptionalNumberSchema(kind, language).transform((value) => {
        if (value === convertStored(storedValue)) return storedValue;
        return value === null ? null : roundValue(convertToMetric(value, unit, system));
      }),
  };
}
