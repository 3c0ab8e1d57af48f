import compact from 'lodash/compact';
import { useMemo, type ReactNode } from 'react';
import { useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CostLineFields } from './CostLineFields';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { ExpandableRow } from '../../../components/form/ExpandableRow';
import { TextField } from '../../../components/form/TextField';
import { listCostLabels } from '../../../domain/activityHistory';
import { limits } from '../../../domain/limits.generated';
import { sumCostsEur } from '../../../domain/money';
import { parseNumber } from '../../../domain/numbers';
import { convertToMetric, getUnitSymbol } from '../../../domain/units';
import { useFormat } from '../../../hooks/useFormat';
import { useLanguage } from '../../../hooks/useLanguage';
import { useAppSelector } from '../../../store/hooks';
import { selectActivities } from '../../../store/recordSelectors';
import { selectUnitSystem } from '../../../store/sessionSlice';
import { EMPTY_COST_LINE } from '../formValues';
import type { FormControl } from '../useActivityForm';

type Props = { control: FormControl; hasSalePrice: boolean };

export function CostsRow({ control, hasSalePrice }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatUnitPrice } = useFormat();
  const language = useLanguage();
  const unitSystem = useAppSelector(selectUnitSystem);
  const activities = useAppSelector(selectActivities);
  const { fields, append, remove } = useFieldArray({ control, name: 'costs' });
  const [type, costs, priceText] = useWatch({ control, name: ['type', 'costs', 'salePrice'] });
  const { errors } = useFormState({ control, name: ['costs', 'salePrice'] });
  const labels = useMemo(() => listCostLabels(activities, type), [activities, type]);

  const costLines = costs.flatMap(({ label, amount }) => {
    const amountEur = parseNumber(amount, language);
    return amountEur === null ? [] : [{ label, amountEur }];
  });
  const salePrice = hasSalePrice ? parseNumber(priceText, language) : null;
  const summary = compact([
    costLines.length > 0 && formatMoney(sumCostsEur(costLines)),
    salePrice !== null && formatUnitPrice(convertToMetric(salePrice, '€/kg', unitSystem), 'kg'),
  ]).join('\n');

  return (
    <ExpandableRow
      icon="cash-outline"
      title={t(`activityForm.costs.${hasSalePrice ? 'titleWithSalePrice' : 'title'}`)}
      summary={summary || t('common.add')}
      hasError={Boolean(errors.costs ?? errors.salePrice)}
    >
      {fields.map(({ id }, index) => (
        <CostLineFields
          key={id}
          control={control}
          index={index}
          suggestions={labels}
          onRemove={() => remove(index)}
        />
      ))}
      {fields.length < limits.MAX_COST_LINES && (
        <ChipRow wrap>
          <Chip
            icon="add"
            label={t('activityForm.costs.add')}
            onPress={() => append(EMPTY_COST_LINE)}
          />
        </ChipRow>
      )}
      {hasSalePrice && (
        <TextField
          control={control}
          name="salePrice"
          label={t('activityForm.costs.salePrice')}
          hint={t('activityForm.costs.salePriceHint')}
          inputMode="decimal"
          suffix={getUnitSymbol('€/kg', unitSystem)}
        />
      )}
    </ExpandableRow>
  );
}
