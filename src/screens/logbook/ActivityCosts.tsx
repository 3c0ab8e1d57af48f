import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldRow } from './FieldRow';
import type { CostLine } from '../../api/generated';
import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { sumCostsEur } from '../../domain/money';
import { useFormat } from '../../hooks/useFormat';

type Props = { costs: CostLine[] };

export function ActivityCosts({ costs }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  return (
    <Section title={t('logbook.fields.costs')}>
      <RowGroup>
        {costs.map(({ label, amountEur }, index) => (
          <FieldRow
            key={index}
            label={label || t('logbook.fields.unnamedCost')}
            value={formatMoney(amountEur)}
          />
        ))}
        {costs.length > 1 && (
          <ListRow
            title={t('logbook.fields.total')}
            trailing={<AppText variant="section">{formatMoney(sumCostsEur(costs))}</AppText>}
          />
        )}
      </RowGroup>
    </Section>
  );
}
