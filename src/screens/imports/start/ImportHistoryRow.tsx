import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportSummary } from '../../../api/generated';
import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { joinDetails } from '../../../domain/text';
import { useFormat } from '../../../hooks/useFormat';
import { useImportFormat } from '../useImportFormat';
import { useImportUndo } from '../useImportUndo';

type Props = { summary: ImportSummary };

export function ImportHistoryRow({ summary }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatWeight } = useFormat();
  const { buildPluralValues } = useImportFormat();
  const { isUndoing, openDialog, dialog } = useImportUndo(summary);
  const totals = joinDetails([
    t('logbook.activityCount', buildPluralValues(summary.importedCount)),
    summary.harvestKg > 0 && formatWeight(summary.harvestKg),
  ]);
  const importDate = t('imports.history.importedOn', {
    date: formatDate(new Date(summary.createdAt)),
  });

  return (
    <>
      <ListRow
        icon="document-text-outline"
        title={summary.fileName}
        subtitle={`${totals}\n${importDate}`}
        trailing={
          <Button
            variant="plainDanger"
            label={t('common.undo')}
            isLoading={isUndoing}
            onPress={openDialog}
          />
        }
      />
      {dialog}
    </>
  );
}
