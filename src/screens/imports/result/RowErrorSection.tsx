import { FlashList } from '@shopify/flash-list';
import { Fragment, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportRowError } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { Section } from '../../../components/Section';
import { Sheet } from '../../../components/Sheet';
import { joinDetails } from '../../../domain/text';
import { useImportFormat } from '../useImportFormat';

type Props = { errors: ImportRowError[] };

const VISIBLE_ERROR_COUNT = 3;

export function RowErrorSection({ errors }: Props): ReactNode {
  const { t } = useTranslation();
  const { buildCount } = useImportFormat();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (errors.length === 0) return null;

  function renderError({ row, code, field, column, value }: ImportRowError): ReactElement {
    return (
      <ListRow
        accessible
        leading={<Icon name="alert-circle-outline" size={22} tone="warning" />}
        title={t('imports.rowErrors.row', { row })}
        titleDetail={joinDetails([
          column ?? (field && t(`imports.fields.${field}`)),
          value && t('imports.rowErrors.value', { value }),
        ])}
        subtitle={t(`imports.rowErrors.causes.${code}`)}
      />
    );
  }

  const title = t('imports.rowErrors.title', buildCount(errors.length));
  const seeAllAction = { label: t('common.seeAll'), onPress: () => setIsSheetOpen(true) };
  return (
    <Section title={title} action={errors.length > VISIBLE_ERROR_COUNT ? seeAllAction : undefined}>
      <RowGroup>
        {errors.slice(0, VISIBLE_ERROR_COUNT).map((error) => (
          <Fragment key={error.row}>{renderError(error)}</Fragment>
        ))}
      </RowGroup>
      <AppText variant="caption" color="muted">
        {t('imports.rowErrors.hint')}
      </AppText>
      {isSheetOpen && (
        <Sheet title={title} layout="full" onClose={() => setIsSheetOpen(false)}>
          <FlashList
            data={errors}
            keyExtractor={({ row }) => String(row)}
            renderItem={({ item }) => renderError(item)}
          />
        </Sheet>
      )}
    </Section>
  );
}
