import type { ReactNode } from 'react';

import type { HarvestRestriction } from '../../domain/harvestRestrictions';
import { useTreatmentFormat } from '../../hooks/useTreatmentFormat';
import { Banner } from '../Banner';
import type { LabeledAction } from '../TextButton';

type Props = { restriction: HarvestRestriction; action?: LabeledAction };

export function HarvestRestrictionBanner({ restriction, action }: Props): ReactNode {
  const { describeRestriction } = useTreatmentFormat();
  return (
    <Banner
      tone="warning"
      icon="hourglass-outline"
      message={describeRestriction(restriction)}
      action={action}
    />
  );
}
