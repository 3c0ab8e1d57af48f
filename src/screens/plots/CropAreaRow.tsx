import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { CropImage } from '../../components/art/CropImage';
import { InlineError } from '../../components/form/InlineError';
import { TextBox } from '../../components/form/TextBox';
import { useCropCatalog } from '../../hooks/useCropCatalog';
import { spacing } from '../../theme/tokens';

type Props = {
  crop: string;
  value: string;
  unitSymbol: string;
  errorKey?: string;
  onChange: (text: string) => void;
};

export function CropAreaRow({ crop, value, unitSymbol, errorKey, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const cropName = useCropCatalog().getCropName(crop);
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <CropImage cropId={crop} size={28} />
        <AppText style={styles.name}>{cropName}</AppText>
        <View style={styles.input}>
          <TextBox
            aria-label={t('plots.editor.cropArea', { crop: cropName })}
            inputMode="decimal"
            suffix={unitSymbol}
            value={value}
            onChangeText={onChange}
            isInvalid={errorKey !== undefined}
          />
        </View>
      </View>
      <InlineError errorKey={errorKey} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
  input: { width: 120 },
});
