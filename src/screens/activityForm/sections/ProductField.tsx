import { useMemo, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Field } from '../../../components/form/Field';
import { SuggestionChips } from '../../../components/form/SuggestionChips';
import { TextBox } from '../../../components/form/TextBox';
import { listProducts } from '../../../domain/activityHistory';
import type { Activity } from '../../../domain/records';
import type { FormControl } from '../useActivityForm';

type Props = { control: FormControl; history: Activity[]; onChange: (product: string) => void };

export function ProductField({ control, history, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const type = useWatch({ control, name: 'type' });
  const {
    field: { ref, value, onBlur },
    fieldState,
  } = useController({ control, name: 'product' });
  const { field: compostField } = useController({ control, name: 'isCompost' });
  const products = useMemo(() => listProducts(history, type), [history, type]);
  const label = t('activityForm.product.label');

  function selectProduct(product: string): void {
    const latestActivity = history.find(
      (activity) => activity.type === type && activity.product === product,
    );
    onChange(product);
    compostField.onChange(latestActivity?.isCompost ?? false);
  }

  return (
    <Field label={label} errorKey={fieldState.error?.message}>
      <TextBox
        ref={ref}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        isInvalid={fieldState.invalid}
        aria-label={label}
        placeholder={t('activityForm.product.placeholder')}
        autoCorrect={false}
        returnKeyType="done"
      />
      <SuggestionChips suggestions={products} text={value} onSelect={selectProduct} />
    </Field>
  );
}
