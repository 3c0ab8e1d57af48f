import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ImportColumn, ImportField } from '../../../api/generated';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { OptionSheet } from '../../../components/pickers/OptionSheet';
import { Section } from '../../../components/Section';
import { Tag } from '../../../components/Tag';
import { buildColumnChange } from '../../../domain/importAnswers';
import { joinDetails } from '../../../domain/text';
import { imports } from '../../../i18n/en/imports';
import { spacing } from '../../../theme/tokens';
import { ExpandableGroup } from '../ExpandableGroup';
import type { AnswerProps } from '../questions/types';

type Props = AnswerProps & { columns: ImportColumn[] };

const FIELD_OPTIONS = Object.keys(imports.fields) as (ImportField | 'ignored')[];

export function ColumnSection({ columns, answers, onAnswer }: Props): ReactNode {
  const { t } = useTranslation();
  const [editedColumn, setEditedColumn] = useState<ImportColumn>();
  const getColumnName = ({ header, index }: ImportColumn): string =>
    header || t('imports.columns.unnamed', { number: index + 1 });

  return (
    <Section title={t('imports.columns.title')} summary={t('imports.columns.hint')}>
      <ExpandableGroup minCount={8}>
        {columns.map((column) => (
          <ListRow
            key={column.index}
            title={getColumnName(column)}
            subtitle={joinDetails(column.samples)}
            numberOfLines={1}
            onPress={() => setEditedColumn(column)}
            trailing={
              <View style={styles.field}>
                <View style={styles.tag}>
                  <Tag
                    tone={column.field ? 'primary' : 'warning'}
                    label={t(`imports.fields.${column.field ?? 'ignored'}`)}
                  />
                </View>
                <Icon name="chevron-down" size={18} color="muted" />
              </View>
            }
          />
        ))}
      </ExpandableGroup>
      {editedColumn && (
        <OptionSheet
          title={t('imports.columns.sheetTitle', { column: getColumnName(editedColumn) })}
          searchLabel={t('common.search')}
          options={FIELD_OPTIONS.map((value) => ({ value, label: t(`imports.fields.${value}`) }))}
          selectedValues={[editedColumn.field ?? 'ignored']}
          onSelect={([value = 'ignored']) =>
            onAnswer(buildColumnChange(answers, editedColumn, value === 'ignored' ? null : value))
          }
          onClose={() => setEditedColumn(undefined)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  field: { maxWidth: '50%', flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  tag: { flexShrink: 1 },
});
