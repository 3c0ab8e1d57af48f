import { useMemo, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ControlledTextBox } from '../../../components/form/ControlledTextBox';
import { Field } from '../../../components/form/Field';
import { SuggestionChips } from '../../../components/form/SuggestionChips';
import { listProducts } from '../../../domain/activityHistory';
import { useAppSelector } from '../../../store/hooks';
import { selectActivities } from '../../../store/recordSelectors';
import type { FormControl } from '../useActivityForm';

type Props = { control: FormControl };

export function ProductField({ control }: Props): ReactNode {
  const { t } = useTranslation();
  const activities = useAppSelector(selectActivities);
  const type = useWatch({ control, name: 'type' });
  const { field, fieldState } = useController({ control, name: 'product' });
  const { field: compostField } = useController({ control, name: 'isCompost' });
  const products = useMemo(() => listProducts(activities, type), [activities, type]);
  const label = t('activityForm.product.label');

  function selectProduct(product: string): void {
    const latestActivity = activities.find(
      (activity) => activity.type === type && activity.product === product,
    );
    field.onChange(product);
    compostField.onChange(latestActivity?.isCompost ?? false);
  }

  return (
    <Field label={label} errorKey={fieldState.error?.message}>
      <ControlledTextBox
        control={control}
        name="product"
        aria-label={label}
        placeholder={t('activityForm.product.placeholder')}
        autoCorrect={false}
        returnKeyType="done"
      />
      <SuggestionChips suggestions={products} text={field.value} onSelect={selectProduct} />
    </Field>
  );
}
