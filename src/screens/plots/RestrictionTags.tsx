import type { ReactNode } from 'react';

import { Tag } from '../../components/Tag';
import type { HarvestRestriction } from '../../domain/harvestRestrictions';
import { useTreatmentFormat } from '../../hooks/useTreatmentFormat';

type Props = { restrictions: HarvestRestriction[] };

export function RestrictionTags({ restrictions }: Props): ReactNode {
  const { formatRestriction } = useTreatmentFormat();
  return restrictions.map((restriction) => (
    <Tag key={restriction.activity.id} tone="warning" label={formatRestriction(restriction)} />
  ));
}
