import type { ReactNode } from 'react';
import { useController, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ControlledTextBoxProps } from './ControlledTextBox';
import type { FieldProps } from './Field';
import { TextField } from './TextField';
import { AREA_UNITS } from '../../domain/plotForm';
import { getUnitSymbol } from '../../domain/units';
import { useAppSelector } from '../../store/hooks';
import { selectUnitSystem } from '../../store/sessionSlice';
import { spacing } from '../../theme/tokens';
import { SegmentedControl } from '../SegmentedControl';

type Props<Values extends FieldValues, Output> = ControlledTextBoxProps<Values, Output> &
  Omit<FieldProps, 'errorKey'> & {
    /** The field that holds one of AREA_UNITS. */
    unitName: FieldPath<Values>;
  };

export function AreaField<Values extends FieldValues, Output>({
  unitName,
  ...fieldProps
}: Props<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const unitSystem = useAppSelector(selectUnitSystem);
  const { value, onChange } = useController({ control: fieldProps.control, name: unitName }).field;
  return (
    <TextField
      {...fieldProps}
      inputMode="decimal"
      trailing={
        <View style={styles.units}>
          <SegmentedControl
            label={t('plots.editor.areaUnit')}
            options={AREA_UNITS.map((unit) => ({
              value: unit,
              label: getUnitSymbol(unit, unitSystem),
            }))}
            value={value}
            onChange={onChange}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  units: { width: 112, marginVertical: spacing.xs },
});
