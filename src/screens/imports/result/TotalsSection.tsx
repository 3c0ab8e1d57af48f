import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportResult } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { CropImage } from '../../../components/art/CropImage';
import { ChipRow } from '../../../components/ChipRow';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { Tag } from '../../../components/Tag';
import { joinDetails } from '../../../domain/text';
import { useCropCatalog } from '../../../hooks/useCropCatalog';
import { useFormat } from '../../../hooks/useFormat';
import { ExpandableGroup } from '../ExpandableGroup';
import { useImportFormat } from '../useImportFormat';

type Props = { result: ImportResult };

export function TotalsSection({
  result: { importedCount, pendingCount, newPlotNames, totals },
}: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDuration, formatMoney, formatNumber, formatWeight } = useFormat();
  const { buildPluralValues } = useImportFormat();
  const { getCropName } = useCropCatalog();
  if (importedCount === 0 || pendingCount > 0) return null;

  return (
    <Section title={t('imports.totals.title')}>
      <ChipRow wrap>
        {totals.types.map(({ type, activityCount }) => (
          <Tag
            key={type}
            tone={type}
            label={joinDetails([t(`common.activityTypes.${type}`), formatNumber(activityCount)])}
          />
        ))}
        {totals.costEur > 0 && (
          <Tag
            tone="neutral"
            label={joinDetails([t('logbook.fields.costs'), formatMoney(totals.costEur)])}
          />
        )}
        {totals.laborMin > 0 && (
          <Tag
            tone="neutral"
            label={joinDetails([t('logbook.fields.labor'), formatDuration(totals.laborMin)])}
          />
        )}
        {newPlotNames.length > 0 && (
          <Tag
            tone="primary"
            label={t('imports.totals.newPlotCount', { count: newPlotNames.length })}
          />
        )}
      </ChipRow>
      {totals.crops.length > 0 && (
        <ExpandableGroup minCount={4}>
          {totals.crops.map(({ crop, activityCount, harvestKg }) => (
            <ListRow
              key={crop}
              leading={<CropImage cropId={crop} size={32} />}
              title={getCropName(crop)}
              subtitle={t('logbook.activityCount', buildPluralValues(activityCount))}
              trailing={
                harvestKg > 0 && <AppText variant="bodyStrong">{formatWeight(harvestKg)}</AppText>
              }
            />
          ))}
        </ExpandableGroup>
      )}
    </Section>
  );
}
