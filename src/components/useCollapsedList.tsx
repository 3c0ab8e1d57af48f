import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';

type CollapsedList<Item> = {
  visibleItems: Item[];
  /** Absent when all the items fit. */
  toggleButton: ReactNode;
};

export function useCollapsedList<Item>(items: Item[], collapsedCount: number): CollapsedList<Item> {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  // The button takes the height of one item, so hiding only one would save nothing.
  if (items.length <= collapsedCount + 1) return { visibleItems: items, toggleButton: null };

  return {
    visibleItems: isExpanded ? items : items.slice(0, collapsedCount),
    toggleButton: (
      <Button
        variant="plain"
        label={
          isExpanded
            ? t('common.showLess')
            : t('common.showMore', { number: items.length - collapsedCount })
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
    ),
  };
}
