import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { QuantityUnit } from '../../../api/generated';
import { TextField } from '../../../components/form/TextField';
import { SegmentedControl } from '../../../components/SegmentedControl';
import type { ActivityRules } from '../../../domain/activityRules';
import { getUnitSymbol } from '../../../domain/units';
import { useAppSelector } from '../../../store/hooks';
import { selectUnitSystem } from '../../../store/sessionSlice';
import type { FormControl } from '../useActivityForm';

type Props = {
  control: FormControl;
  rules: ActivityRules;
  autoFocus: boolean;
  onToggleMode: () => void;
};

export function QuantityField({ control, rules, autoFocus, onToggleMode }: Props): ReactNode {
  const { t } = useTranslation();
  const unitSystem = useAppSelector(selectUnitSystem);
  const { field: unitField } = useController({ control, name: 'unit' });
  const hasUnitChoice = rules.units.length > 1;

  const getUnitLabel = (unit: QuantityUnit): string =>
    unit === 'unit' ? t('activityForm.quantity.units') : getUnitSymbol(unit, unitSystem);

  return (
    <TextField
      control={control}
      name="quantity"
      label={t(`activityForm.quantity.${rules.isUndiluted ? 'undilutedLabel' : 'label'}`)}
      action={
        rules.hasItemCount
          ? { label: t('activityForm.quantity.countMode'), onPress: onToggleMode }
          : undefined
      }
      isLarge
      inputMode="decimal"
      placeholder="0"
      autoFocus={autoFocus}
      suffix={hasUnitChoice ? undefined : getUnitLabel(unitField.value)}
      trailing={
        hasUnitChoice && (
          <SegmentedControl
            label={t('activityForm.quantity.unit')}
            options={rules.units.map((unit) => ({ value: unit, label: getUnitLabel(unit) }))}
            value={unitField.value}
            onChange={unitField.onChange}
          />
        )
      }
    />
  );
}
