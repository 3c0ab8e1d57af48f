import { useNavigation } from '@react-navigation/native';
import lowerFirst from 'lodash/lowerFirst';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActivityIcon } from '../../components/activity/ActivityIcon';
import { CropImage } from '../../components/art/CropImage';
import { Chip } from '../../components/Chip';
import { buildRepeatPrefill } from '../../domain/activityShortcuts';
import type { Activity } from '../../domain/records';
import { joinDetails } from '../../domain/text';
import { useCropCatalog } from '../../hooks/useCropCatalog';
import { useAppSelector } from '../../store/hooks';
import { selectPlotsById } from '../../store/recordSelectors';

type Props = {
  activity: Activity;
  /** Adds the plot's name to the label. */
  isCropAmbiguous: boolean;
};

/** Opens the form to repeat `activity`. */
export const ShortcutChip = memo(function ShortcutChip({
  activity,
  isCropAmbiguous,
}: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getCropName } = useCropCatalog();
  const { type, crop, plotId } = activity;
  const plotName = useAppSelector((state) => selectPlotsById(state)[plotId]?.name);
  const subject = crop ? lowerFirst(getCropName(crop)) : plotName;

  return (
    <Chip
      label={joinDetails([t(`home.shortcuts.${type}`, { subject }), isCropAmbiguous && plotName])}
      image={crop ? <CropImage cropId={crop} /> : <ActivityIcon type={type} size={20} />}
      onPress={() =>
        navigation.navigate('ActivityForm', {
          prefill: buildRepeatPrefill(activity),
          focusQuantity: true,
        })
      }
    />
  );
});
