import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import type { Activity } from '../../domain/records';
import { useHarvestOffer } from '../../hooks/useHarvestOffer';
import { useAppSelector } from '../../store/hooks';
import { selectOpenTasks } from '../../store/taskSelectors';

type Props = { activity: Activity };

/** Offers a harvest task for a sowing that has none. */
export function HarvestOfferBanner({ activity }: Props): ReactNode {
  const { t } = useTranslation();
  const addHarvestOffer = useHarvestOffer();
  // addHarvestOffer reads the open tasks without subscribing to them.
  useAppSelector(selectOpenTasks);

  const { message, action } = addHarvestOffer(activity, t('activityForm.harvestNotPlanned'));
  return (
    action && <Banner tone="harvest" icon="calendar-outline" message={message} action={action} />
  );
}
