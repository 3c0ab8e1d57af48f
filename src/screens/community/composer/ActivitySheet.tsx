import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActivityTile } from '../../../components/activity/ActivityTile';
import { OptionSheet } from '../../../components/pickers/OptionSheet';
import { joinDetails } from '../../../domain/text';
import { useCropCatalog } from '../../../hooks/useCropCatalog';
import { useFormat } from '../../../hooks/useFormat';
import { useAppSelector } from '../../../store/hooks';
import { selectActivities } from '../../../store/recordSelectors';

type Props = { onSelect: (activityId: string) => void; onClose: () => void };

/** Formatting a whole logbook would delay the opening of the sheet. */
const MAX_OPTION_COUNT = 500;

export function ActivitySheet({ onSelect, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { getCropName } = useCropCatalog();
  const activities = useAppSelector(selectActivities);
  const options = useMemo(
    () =>
      activities
        .slice(0, MAX_OPTION_COUNT)
        .map(({ id, type, crop, variety, at, quantity, unit }) => ({
          value: id,
          label: joinDetails([t(`common.activityTypes.${type}`), crop && getCropName(crop)]),
          description: joinDetails([
            format.formatShortDay(new Date(at)),
            variety,
            quantity !== null && unit && format.formatQuantity(quantity, unit),
          ]),
          image: <ActivityTile type={type} />,
        })),
    [activities, format, getCropName, t],
  );

  return (
    <OptionSheet
      title={t('community.composer.recentActivities')}
      searchLabel={t('community.composer.searchActivities')}
      options={options}
      selectedValues={[]}
      onSelect={([activityId]) => activityId && onSelect(activityId)}
      onClose={onClose}
    />
  );
}
