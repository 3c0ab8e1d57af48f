import { parseISO } from 'date-fns/parseISO';
import lowerFirst from 'lodash/lowerFirst';
import { useTranslation } from 'react-i18next';

import { useCropCatalog } from './useCropCatalog';
import { useFormat } from './useFormat';
import type { HarvestRestriction } from '../domain/harvestRestrictions';
import type { Activity } from '../domain/records';
import { calculateDosePerHectare } from '../domain/treatments';
import { convertToMetric, getUnitSymbol } from '../domain/units';
import { useAppSelector } from '../store/hooks';
import { selectUnitSystem } from '../store/sessionSlice';

type TreatmentFormats = {
  /** "12.5 kg/ha", or per acre. Null without a quantity or a treated area. */
  formatDose(activity: Activity): string | null;
  /** "No potato harvest before 25 July" */
  formatRestriction(restriction: HarvestRestriction): string;
  /** formatRestriction, followed by the product and the date of the treatment. */
  describeRestriction(restriction: HarvestRestriction): string;
};

export function useTreatmentFormat(): TreatmentFormats {
  const { t } = useTranslation();
  const { formatDate, formatQuantity, formatWeight } = useFormat();
  const { findCrop, getCropName } = useCropCatalog();
  const unitSystem = useAppSelector(selectUnitSystem);

  function formatRestriction({
    activity: { crop },
    earliestHarvestDate,
  }: HarvestRestriction): string {
    const date = formatDate(parseISO(earliestHarvestDate));
    if (crop === null) return t('treatments.restriction.wholePlot', { date });
    return t('treatments.restriction.crop', {
      crop: findCrop(crop) ? lowerFirst(getCropName(crop)) : crop,
      date,
    });
  }

  return {
    formatRestriction,
    describeRestriction(restriction) {
      const { product, at } = restriction.activity;
      const values = {
        restriction: formatRestriction(restriction),
        date: formatDate(new Date(at)),
      };
      return product
        ? t('treatments.restriction.withProduct', { ...values, product })
        : t('treatments.restriction.withoutProduct', values);
    },
    formatDose(activity) {
      const dose = calculateDosePerHectare(activity);
      if (!dose) return null;
      const quantity = dose.quantity * convertToMetric(1, 'ha', unitSystem);
      const amount =
        dose.unit === 'kg' ? formatWeight(quantity) : formatQuantity(quantity, dose.unit);
      return `${amount}/${getUnitSymbol('ha', unitSystem)}`;
    },
  };
}
