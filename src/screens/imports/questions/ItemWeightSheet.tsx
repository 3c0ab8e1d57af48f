import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { Button } from '../../../components/Button';
import { TextField } from '../../../components/form/TextField';
import { Sheet } from '../../../components/Sheet';
import { limits } from '../../../domain/limits.generated';
import { formatNumberInput } from '../../../domain/numbers';
import { createNumberSchema } from '../../../domain/numberSchemas';
import { convertFromMetric, convertToMetric, getUnitSymbol } from '../../../domain/units';
import { useLanguage } from '../../../hooks/useLanguage';
import { useAppSelector } from '../../../store/hooks';
import { selectUnitSystem } from '../../../store/sessionSlice';

type Props = {
  title: string;
  weightG?: number;
  onSubmit: (weightG: number) => void;
  onClose: () => void;
};

export function ItemWeightSheet({ title, weightG, onSubmit, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const unitSystem = useAppSelector(selectUnitSystem);
  const weightSchema = createNumberSchema('quantity', language)
    .transform((weight) => convertToMetric(weight, 'g', unitSystem))
    .refine((weight) => weight <= limits.MAX_NUMBER, 'validation.tooLarge');
  const { control, handleSubmit } = useForm({
    defaultValues: {
      weight: formatNumberInput(
        weightG ? convertFromMetric(weightG, 'g', unitSystem) : null,
        language,
      ),
    },
    resolver: zodResolver(z.object({ weight: weightSchema })),
  });
  const submitForm = handleSubmit(({ weight }) => {
    onClose();
    onSubmit(weight);
  });

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={t('common.apply')} onPress={() => void submitForm()} />}
    >
      <TextField
        control={control}
        name="weight"
        label={t('activityForm.quantity.itemWeight')}
        hint={t('imports.weights.hint')}
        suffix={getUnitSymbol('g', unitSystem)}
        inputMode="decimal"
        autoFocus
      />
    </Sheet>
  );
}
