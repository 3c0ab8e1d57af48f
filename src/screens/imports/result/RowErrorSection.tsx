import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorGroupSheet } from './ErrorGroupSheet';
import type { ImportErrorGroup, ImportResult } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { joinDetails } from '../../../domain/text';
import { ExpandableGroup } from '../ExpandableGroup';
import { useImportFormat } from '../useImportFormat';

type Props = { result: ImportResult };

/** One row per cause. */
export function RowErrorSection({ result: { errorCount, errors, errorGroups } }: Props): ReactNode {
  const { t } = useTranslation();
  const { buildPluralValues } = useImportFormat();
  const [openGroup, setOpenGroup] = useState<ImportErrorGroup>();
  if (errorCount === 0) return null;

  function renderGroup(group: ImportErrorGroup): ReactNode {
    const { row, code, field, column, value } = group.firstError;
    const isSingleRow = group.rows.length === 1;
    return (
      <ListRow
        key={`${code}:${field}`}
        accessible
        leading={<IconTile icon="alert-circle-outline" tone="warning" />}
        title={
          isSingleRow
            ? t('imports.rowErrors.row', { row })
            : t('imports.rowCount', buildPluralValues(group.rows.length))
        }
        titleDetail={joinDetails([
          column ?? (field && t(`imports.fields.${field}`)),
          value && t(`imports.rowErrors.${isSingleRow ? 'value' : 'example'}`, { value }),
        ])}
        subtitle={t(`imports.rowErrors.causes.${code}`)}
        onPress={isSingleRow ? undefined : () => setOpenGroup(group)}
      />
    );
  }

  return (
    <Section title={t('imports.rowErrors.title', buildPluralValues(errorCount))}>
      <ExpandableGroup minCount={4}>{errorGroups.map(renderGroup)}</ExpandableGroup>
      <AppText variant="caption" color="muted">
        {t('imports.rowErrors.hint')}
      </AppText>
      {openGroup && (
        <ErrorGroupSheet
          group={openGroup}
          errors={errors}
          onClose={() => setOpenGroup(undefined)}
        />
      )}
    </Section>
  );
}
