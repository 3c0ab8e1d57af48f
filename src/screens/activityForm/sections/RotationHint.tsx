import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import type { Activity } from '../../../domain/records';
import { findRotationConflict } from '../../../domain/rotation';
import { useNow } from '../../../hooks/useClock';
import { useCropCatalog } from '../../../hooks/useCropCatalog';
import { useAppSelector } from '../../../store/hooks';
import { selectUser } from '../../../store/sessionSlice';
import type { FormControl } from '../useActivityForm';

type Props = { control: FormControl; history: Activity[] };

export function RotationHint({ control, history }: Props): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const catalog = useCropCatalog();
  const { region } = useAppSelector(selectUser);
  const [[plotId], cropId, at] = useWatch({ control, name: ['plotIds', 'crop', 'at'] });
  if (!plotId || !cropId) return null;

  const sowing = { plotId, cropId, date: at ? new Date(at) : now };
  const previousCropId = findRotationConflict(sowing, history, catalog, region);
  if (!previousCropId) return null;

  const relation = previousCropId === cropId ? 'sameCrop' : 'sameFamily';
  const crop = catalog.getCropName(previousCropId);
  return (
    <Banner tone="warning" icon="sync" message={t(`activityForm.rotation.${relation}`, { crop })} />
  );
}
