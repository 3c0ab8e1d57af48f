import { FlashList } from '@shopify/flash-list';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ImportErrorGroup, ImportRowError } from '../../../api/generated';
import { Banner } from '../../../components/Banner';
import { Divider } from '../../../components/Divider';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { listErrorRanges, type ErrorRange } from '../../../domain/importErrors';
import { spacing } from '../../../theme/tokens';
import { useImportFormat } from '../useImportFormat';

type Props = {
  group: ImportErrorGroup;
  /** The file's first errors, which are the only ones with a cell value. */
  errors: ImportRowError[];
  onClose: () => void;
};

const MAX_FITTED_ROW_COUNT = 10;

export function ErrorGroupSheet({ group, errors, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { buildPluralValues } = useImportFormat();
  const { firstError, rows } = group;
  const ranges = listErrorRanges(group, errors);
  const isVirtualized = ranges.length > MAX_FITTED_ROW_COUNT;

  function renderRange({ firstRow, lastRow, value }: ErrorRange): ReactElement {
    return (
      <ListRow
        accessible
        title={
          firstRow === lastRow
            ? t('imports.rowErrors.row', { row: firstRow })
            : t('imports.rowErrors.range', { firstRow, lastRow })
        }
        titleDetail={value && t('imports.rowErrors.value', { value })}
      />
    );
  }

  return (
    <Sheet
      title={t('imports.rowErrors.title', buildPluralValues(rows.length))}
      layout={isVirtualized ? 'full' : 'rows'}
      onClose={onClose}
    >
      <View style={styles.cause}>
        <Banner
          tone="warning"
          icon="alert-circle-outline"
          message={t(`imports.rowErrors.causes.${firstError.code}`)}
        />
      </View>
      {isVirtualized ? (
        <FlashList
          data={ranges}
          ItemSeparatorComponent={Divider}
          renderItem={({ item }) => renderRange(item)}
        />
      ) : (
        ranges.map((range, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            {renderRange(range)}
          </Fragment>
        ))
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  cause: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
