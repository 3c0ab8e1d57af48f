import { useMemo, useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { FormControl } from './useActivityForm';
import { AlertDialog } from '../../components/AlertDialog';
import { findHarvestRestriction, type HarvestRestriction } from '../../domain/harvestRestrictions';
import type { Activity } from '../../domain/records';
import { useNow } from '../../hooks/useClock';
import { useTreatmentFormat } from '../../hooks/useTreatmentFormat';

export type HarvestWarning = {
  /** The pre-harvest interval that contains the harvest in the form. */
  restriction?: HarvestRestriction;
  /** False for an edit that keeps the type, plot, crop and time of `stored`. */
  requiresConfirmation: boolean;
  requestConfirmation(onConfirm: () => void): void;
  /** Render this in the form. */
  dialog: ReactNode;
};

export function useHarvestWarning(
  control: FormControl,
  history: Activity[],
  stored?: Activity,
): HarvestWarning {
  const { t } = useTranslation();
  const { describeRestriction } = useTreatmentFormat();
  const now = useNow();
  const [type, [plotId], crop, at] = useWatch({ control, name: ['type', 'plotIds', 'crop', 'at'] });
  const [request, setRequest] = useState<{ onConfirm: () => void }>();

  const restriction = useMemo(() => {
    if (type !== 'harvest') return undefined;
    const otherTreatments = history.filter(({ id, treatment }) => treatment && id !== stored?.id);
    return findHarvestRestriction({ plotId, crop, at }, otherTreatments, now);
  }, [type, plotId, crop, at, history, stored, now]);
  const isUnchanged =
    stored?.type === type && stored.plotId === plotId && stored.crop === crop && stored.at === at;

  return {
    restriction,
    requiresConfirmation: restriction !== undefined && !isUnchanged,
    requestConfirmation: (onConfirm) => setRequest({ onConfirm }),
    dialog: request && restriction && (
      <AlertDialog
        icon="hourglass-outline"
        isDestructive
        title={t('treatments.warning.title')}
        message={describeRestriction(restriction)}
        confirmLabel={t('treatments.warning.confirm')}
        cancelLabel={t('common.discard.cancel')}
        onConfirm={request.onConfirm}
        onClose={() => setRequest(undefined)}
      />
    ),
  };
}
