import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ImportCropTotal } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { CropImage } from '../../../components/art/CropImage';
import { RatioBar } from '../../../components/charts/RatioBar';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { useCropCatalog } from '../../../hooks/useCropCatalog';
import { useFormat } from '../../../hooks/useFormat';
import { spacing } from '../../../theme/tokens';
import { useImportFormat } from '../useImportFormat';

type Props = { total: ImportCropTotal; maxHarvestKg: number };

const BAR_WIDTH = 80;

export function CropTotalRow({
  total: { crop, activityCount, harvestKg },
  maxHarvestKg,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { formatWeight } = useFormat();
  const { buildPluralValues } = useImportFormat();
  const { getCropName } = useCropCatalog();

  return (
    <ListRow
      accessible
      leading={
        <IconTile tone="primary">
          <CropImage cropId={crop} size={28} />
        </IconTile>
      }
      title={getCropName(crop)}
      subtitle={t('logbook.activityCount', buildPluralValues(activityCount))}
      trailing={
        harvestKg > 0 && (
          <View style={styles.weight}>
            <AppText variant="bodyStrong">{formatWeight(harvestKg)}</AppText>
            <View style={styles.bar}>
              <RatioBar tone="primary" ratio={harvestKg / maxHarvestKg} />
            </View>
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  weight: { alignItems: 'flex-end', gap: spacing.xs },
  bar: { width: BAR_WIDTH },
});
