import compact from 'lodash/compact';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TaskFormControl } from './taskFormSchema';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { CropSheet } from '../../../components/pickers/CropSheet';
import { useCropCatalog } from '../../../hooks/useCropCatalog';
import { spacing } from '../../../theme/tokens';

type Props = { control: TaskFormControl };

export function CropRow({ control }: Props): ReactNode {
  const { t } = useTranslation();
  const { getCropName } = useCropCatalog();
  const {
    field: { value: crop, onChange },
  } = useController({ control, name: 'crop' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <ListRow
          icon="leaf-outline"
          title={t('planner.form.crop')}
          value={crop ? getCropName(crop) : t('common.add')}
          trailing={crop ? null : undefined}
          onPress={() => setIsSheetOpen(true)}
        />
      </View>
      {crop ? (
        <IconButton
          icon="close-circle"
          color="muted"
          label={t('planner.form.removeCrop')}
          onPress={() => onChange(null)}
          style={styles.clearButton}
        />
      ) : null}
      {isSheetOpen && (
        <CropSheet
          title={t('planner.form.crop')}
          selectedValues={compact([crop])}
          onSelect={([cropId = null]) => onChange(cropId)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center' },
  row: { flex: 1 },
  clearButton: { marginLeft: -spacing.lg, marginRight: spacing.xs },
});
