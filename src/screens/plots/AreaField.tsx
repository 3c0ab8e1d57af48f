import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PlotFormControl } from './usePlotForm';
import { TextField } from '../../components/form/TextField';
import { SegmentedControl } from '../../components/SegmentedControl';
import { AREA_UNITS } from '../../domain/plotForm';
import { getUnitSymbol } from '../../domain/units';
import { useAppSelector } from '../../store/hooks';
import { selectUnitSystem } from '../../store/sessionSlice';

type Props = { control: PlotFormControl };

export function AreaField({ control }: Props): ReactNode {
  const { t } = useTranslation();
  const unitSystem = useAppSelector(selectUnitSystem);
  const { value, onChange } = useController({ control, name: 'areaUnit' }).field;
  return (
    <TextField
      control={control}
      name="area"
      label={t('plots.editor.area')}
      inputMode="decimal"
      placeholder="0"
      isLarge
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
  units: { width: 112 },
});
