import { parseISO } from 'date-fns/parseISO';
import compact from 'lodash/compact';
import { useTranslation } from 'react-i18next';

import { listActivityFields } from './listActivityFields';
import type { TaggedRecord } from '../../domain/mutations';
import { joinDetails } from '../../domain/text';
import { useCropCatalog } from '../../hooks/useCropCatalog';
import { useFormat } from '../../hooks/useFormat';
import { useAppSelector } from '../../store/hooks';
import { selectPlotsById } from '../../store/recordSelectors';

type SummaryField = { label: string; value: string };
type RecordSummary = { title: string; subtitle: string; fields: SummaryField[]; note?: string };

/** Returns the values that the user entered for a record of any kind, as text. */
export function useRecordSummary({ kind, record }: TaggedRecord): RecordSummary {
  const { t } = useTranslation();
  const format = useFormat();
  const { getCropName } = useCropCatalog();
  const plotsById = useAppSelector(selectPlotsById);

  if (kind === 'plot') {
    return {
      title: record.name,
      subtitle: joinDetails([
        t(`common.plotKinds.${record.kind}`),
        format.formatArea(record.areaM2),
      ]),
      fields: compact([
        record.crops.length > 0 && {
          label: t('plots.crops'),
          value: joinDetails(record.crops.map(getCropName)),
        },
      ]),
    };
  }

  if (kind === 'post') {
    return {
      title: t('community.post.title'),
      subtitle: joinDetails(record.groups.map(({ name }) => name)),
      fields: [],
      note: record.text,
    };
  }

  const plotName = record.plotId && plotsById[record.plotId]?.name;
  const cropName = record.crop && getCropName(record.crop);
  if (kind === 'task') {
    return {
      title: record.title,
      subtitle: joinDetails([
        t('logbook.notSaved.task'),
        plotName,
        format.formatShortDay(parseISO(record.dueDate)),
      ]),
      fields: compact([
        cropName && { label: t('planner.form.crop'), value: cropName },
        record.estMin > 0 && {
          label: t('planner.form.duration'),
          value: format.formatDuration(record.estMin),
        },
      ]),
      note: record.note,
    };
  }

  const { type, variety, at, quantity, unit, costs, note } = record;
  const fields = compact([
    quantity !== null &&
      unit && {
        label: t('activityForm.quantity.label'),
        value: format.formatQuantity(quantity, unit),
      },
    ...listActivityFields(record, t, format),
    ...costs.map(({ label, amountEur }) => ({
      label: label || t('logbook.fields.unnamedCost'),
      value: format.formatMoney(amountEur),
    })),
  ]);
  return {
    title: joinDetails([cropName ?? t('common.wholePlot'), variety]),
    subtitle: joinDetails([
      t(`common.activityTypes.${type}`),
      plotName,
      format.formatDateTime(new Date(at)),
    ]),
    fields,
    note,
  };
}
