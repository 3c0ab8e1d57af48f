import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';

import type { ImportResult, ImportTotals } from '../../api/generated';
import { useFormat } from '../../hooks/useFormat';

type ImportFormats = {
  /** The values of a plural text that shows `number`. */
  buildPluralValues(count: number): { count: number; number: string };
  /** "781 harvests", or "781 activities" when not all are harvests. */
  formatImportedCount(result: ImportResult): string;
  formatPeriod(dates: Pick<ImportTotals, 'firstDate' | 'lastDate'>): string | null;
};

export function useImportFormat(): ImportFormats {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormat();
  const buildPluralValues: ImportFormats['buildPluralValues'] = (count) => ({
    count,
    number: formatNumber(count),
  });

  return {
    buildPluralValues,
    formatImportedCount({ importedCount, totals }) {
      const isAllHarvests = totals.types.every(({ type }) => type === 'harvest');
      return t(
        isAllHarvests ? 'imports.harvestCount' : 'logbook.activityCount',
        buildPluralValues(importedCount),
      );
    },
    formatPeriod({ firstDate, lastDate }) {
      if (!firstDate || !lastDate) return null;
      const start = formatDate(parseISO(firstDate));
      return firstDate === lastDate
        ? start
        : t('logbook.dates.range', { start, end: formatDate(parseISO(lastDate)) });
    },
  };
}
