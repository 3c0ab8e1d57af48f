import type { TFunction } from 'i18next';
import compact from 'lodash/compact';

import type { Glyph } from '../../components/Icon';
import type { Activity } from '../../domain/records';
import { getHarvestKg } from '../../domain/units';
import type { Formats } from '../../hooks/useFormat';

type ActivityField = { icon: Glyph; label: string; value: string };

/** Returns the optional single-value fields that `activity` has, formatted for display. */
export function listActivityFields(
  activity: Activity,
  t: TFunction,
  format: Formats,
): ActivityField[] {
  const { itemCount, product, isCompost, laborMin, salePricePerKgEur } = activity;
  return compact<ActivityField>([
    itemCount && {
      icon: 'apps-outline',
      label: t('logbook.fields.count'),
      value: format.formatCountedWeight(itemCount, getHarvestKg(activity)),
    },
    product && { icon: 'flask-outline', label: t('logbook.fields.product'), value: product },
    isCompost && {
      icon: 'earth-outline',
      label: t('logbook.fields.compost'),
      value: t('logbook.fields.yes'),
    },
    laborMin > 0 && {
      icon: 'time-outline',
      label: t('logbook.fields.labor'),
      value: format.formatDuration(laborMin),
    },
    salePricePerKgEur !== null && {
      icon: 'pricetag-outline',
      label: t('logbook.fields.salePrice'),
      value: format.formatUnitPrice(salePricePerKgEur, 'kg'),
    },
  ]);
}
