import { useState, type ReactNode } from 'react';

import { RowDetails } from './RowDetails';
import { Icon, type Glyph } from '../Icon';
import { ListRow } from '../ListRow';

type Props = {
  icon: Glyph;
  title: string;
  /** Shown while the row is collapsed. */
  summary: string;
  /** Expands the row, which stays expanded once the error is fixed. */
  hasError: boolean;
  children: ReactNode;
};

/** A row of a RowGroup that expands to show optional fields. */
export function ExpandableRow({ icon, title, summary, hasError, children }: Props): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  if (hasError && !isExpanded) setIsExpanded(true);

  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        value={isExpanded ? undefined : summary}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        trailing={
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="muted" />
        }
      />
      {isExpanded && <RowDetails scrollsIntoView={!hasError}>{children}</RowDetails>}
    </>
  );
}
