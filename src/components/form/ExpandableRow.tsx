import { useState, type ReactNode } from 'react';

import { RowDetails } from './RowDetails';
import { Icon, type Glyph } from '../Icon';
import { ListRow } from '../ListRow';

type Props = {
  icon: Glyph;
  title: string;
  /** Shown while the row is collapsed. */
  summary: string;
  /** Shown while the row is expanded. */
  hint?: string;
  isInitiallyExpanded?: boolean;
  /** Expands the row, which stays expanded once the error is fixed. */
  hasError: boolean;
  children: ReactNode;
};

/** A row of a RowGroup that expands to show optional fields. */
export function ExpandableRow({
  icon,
  title,
  summary,
  hint,
  isInitiallyExpanded = false,
  hasError,
  children,
}: Props): ReactNode {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const [wasToggled, setWasToggled] = useState(false);
  if (hasError && !isExpanded) setIsExpanded(true);

  function toggleExpansion(): void {
    setIsExpanded(!isExpanded);
    setWasToggled(true);
  }

  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        subtitle={isExpanded ? hint : undefined}
        value={isExpanded ? undefined : summary}
        aria-expanded={isExpanded}
        onPress={toggleExpansion}
        trailing={
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="muted" />
        }
      />
      {isExpanded && <RowDetails scrollsIntoView={wasToggled && !hasError}>{children}</RowDetails>}
    </>
  );
}
