import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ImportErrorGroup, ImportRowError } from '../../../api/generated';
import { Banner } from '../../../components/Banner';
import { Divider } from '../../../components/Divider';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { spacing } from '../../../theme/tokens';
import { useImportFormat } from '../useImportFormat';

type Props = {
  group: ImportErrorGroup;
  /** The file's first errors, which are the only ones with a cell value. */
  errors: ImportRowError[];
  onClose: () => void;
};

export function ErrorGroupSheet({
  group: { firstError, rows },
  errors,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { buildPluralValues } = useImportFormat();
  const valuesByRow = new Map(
    errors
      .filter(({ code, field }) => code === firstError.code && field === firstError.field)
      .map(({ row, value }) => [row, value]),
  );

  return (
    <Sheet
      title={t('imports.rowErrors.title', buildPluralValues(rows.length))}
      layout="full"
      onClose={onClose}
    >
      <View style={styles.cause}>
        <Banner
          tone="warning"
          icon="alert-circle-outline"
          message={t(`imports.rowErrors.causes.${firstError.code}`)}
        />
      </View>
      <FlashList
        data={rows}
        ItemSeparatorComponent={Divider}
        renderItem={({ item: row }) => (
          <ListRow
            accessible
            title={t('imports.rowErrors.row', { row })}
            value={valuesByRow.get(row) ?? undefined}
          />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  cause: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
