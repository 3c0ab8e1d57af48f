import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ImportHistoryRow } from './ImportHistoryRow';
import type { ImportSummary } from '../../../api/generated';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { RowGroup } from '../../../components/RowGroup';
import { Section } from '../../../components/Section';
import { SkeletonRows } from '../../../components/SkeletonRows';
import type { PagedQuery } from '../../../hooks/usePagedQuery';

type Props = { query: PagedQuery<ImportSummary> };

export function ImportHistory({ query }: Props): ReactNode {
  const { t } = useTranslation();
  const { items, error, nextPageStatus, fetchNextPage, refetch } = query;

  if (!items && !error) return <SkeletonRows rowCount={1} />;
  if (!items) {
    return (
      <Banner
        tone="neutral"
        icon="time-outline"
        message={t('imports.history.loadFailed')}
        action={{ label: t('common.retry'), onPress: refetch }}
      />
    );
  }
  if (items.length === 0) return null;

  return (
    <Section title={t('imports.history.title')}>
      <RowGroup>
        {items.map((summary) => (
          <ImportHistoryRow key={summary.id} summary={summary} />
        ))}
        {nextPageStatus !== 'none' && (
          <Button
            variant="plain"
            label={t(nextPageStatus === 'failed' ? 'common.retry' : 'imports.history.showOlder')}
            isLoading={nextPageStatus === 'loading'}
            onPress={fetchNextPage}
          />
        )}
      </RowGroup>
    </Section>
  );
}
