import { useState } from 'react';

import type { ActivityFilter } from '../../domain/activityFilters';

/** Grouping and FlashList's layout are linear in the item count, so the list grows as it scrolls. */
const FIRST_PAGE_SIZE = 100;

/** Holds the number of activities to list. A change of `filter` resets it. */
export function usePageSize(filter: ActivityFilter): [number, (pageSize: number) => void] {
  const [page, setPage] = useState({ filter, size: FIRST_PAGE_SIZE });
  return [
    page.filter === filter ? page.size : FIRST_PAGE_SIZE,
    (size) => setPage({ filter, size }),
  ];
}
