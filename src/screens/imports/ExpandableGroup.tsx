import { Children, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { RowGroup } from '../../components/RowGroup';

type Props = { minCount: number; children: ReactNode };

const PAGE_SIZE = 20;

/** A RowGroup that mounts its rows a page at a time. */
export function ExpandableGroup({ minCount, children }: Props): ReactNode {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(minCount);
  if (visibleCount < minCount) setVisibleCount(minCount);
  const rows = Children.toArray(children);
  const hiddenCount = rows.length - visibleCount;
  const isTruncated = hiddenCount > 1;

  return (
    <RowGroup>
      {isTruncated ? rows.slice(0, visibleCount) : rows}
      {isTruncated && (
        <Button
          variant="plain"
          label={t('imports.showMore', { number: Math.min(hiddenCount, PAGE_SIZE) })}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </RowGroup>
  );
}
