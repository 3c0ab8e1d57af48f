import compact from 'lodash/compact';
import { memo, type ReactNode } from 'react';
import { useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CostLineFields } from './CostLineFields';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { ExpandableRow } from '../../../components/form/ExpandableRow';
import { TextField } from '../../../components/form/TextField';
import { limits } from '../../../domain/limits.generated';
import { sumCostsEur } from '../../../domain/money';
import { parseNumber } from '../../../domain/numbers';
import type { Activity } from '../../../domain/records';
import { convertToMetric, getUnitSymbol } from '../../../domain/units';
import { useFormat } from '../../../hooks/useFormat';
import { useLanguage } from '../../../hooks/useLanguage';
import { useAppSelector } from '../../../store/hooks';
import { selectUnitSystem } from '../../../store/sessionSlice';
import { EMPTY_COST_LINE } from '../formValues';
import type { FormControl } from '../useActivityForm';

type Props = { control: FormControl; history: Activity[]; hasSalePrice: boolean };

export const CostsRow = memo(function CostsRow({
  control,
  history,
  hasSalePrice,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatUnitPrice } = useFormat();
  const language = useLanguage();
  const unitSystem = useAppSelector(selectUnitSystem);
  const { fields, append, remove } = useFieldArray({ control, name: 'costs' });
  const [costs, priceText] = useWatch({ control, name: ['costs', 'salePrice'] });
  const { errors } = useFormState({ control, name: ['costs', 'salePrice'] });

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
          history={history}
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
});
