import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CropTotalRow } from './CropTotalRow';
import type { ImportResult } from '../../../api/generated';
import { ChipRow } from '../../../components/ChipRow';
import { Section } from '../../../components/Section';
import { Tag } from '../../../components/Tag';
import { joinDetails } from '../../../domain/text';
import { useFormat } from '../../../hooks/useFormat';
import { ExpandableGroup } from '../ExpandableGroup';

type Props = { result: ImportResult };

export function TotalsSection({
  result: { importedCount, pendingCount, newPlotNames, totals },
}: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDuration, formatMoney, formatNumber } = useFormat();
  const [largestCrop] = totals.crops;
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
      {largestCrop && (
        <ExpandableGroup minCount={4}>
          {totals.crops.map((total) => (
            <CropTotalRow key={total.crop} total={total} maxHarvestKg={largestCrop.harvestKg} />
          ))}
        </ExpandableGroup>
      )}
    </Section>
  );
}
