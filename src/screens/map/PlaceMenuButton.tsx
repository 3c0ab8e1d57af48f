import { useNavigation } from '@react-navigation/native';
import compact from 'lodash/compact';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { api, type NearbyPlace } from '../../api/generated';
import { AlertDialog } from '../../components/AlertDialog';
import { ReportSheet } from '../../components/community/ReportSheet';
import { IconButton } from '../../components/IconButton';
import { MenuSheet, type MenuItem } from '../../components/MenuSheet';
import { Tag } from '../../components/Tag';
import { useContentModeration } from '../../hooks/useContentModeration';
import { useRequestFeedback } from '../../hooks/useRequestFeedback';
import { useAppSelector } from '../../store/hooks';
import { selectUser } from '../../store/sessionSlice';

type Props = { place: NearbyPlace };

export function PlaceMenuButton({ place }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isModerator } = useAppSelector(selectUser);
  const trackRequest = useRequestFeedback();
  const { applyDecision } = useContentModeration(place);
  const [overlay, setOverlay] = useState<'menu' | 'remove' | 'report'>();
  const [deletePlace, { isLoading: isDeleting }] = api.useDeletePlaceMutation();
  const [reportPlace] = api.useReportPlaceMutation();
  const closeOverlay = (): void => setOverlay(undefined);
  const { id, isOwn, isReportedByViewer } = place;

  const menuItems = compact<MenuItem>([
    isOwn && {
      icon: 'create-outline',
      label: t('map.place.edit'),
      onPress: () => navigation.navigate('PlaceForm', { place }),
    },
    isOwn && {
      icon: 'trash-outline',
      label: t('map.place.remove'),
      isDestructive: true,
      onPress: () => setOverlay('remove'),
    },
    !isOwn &&
      !isReportedByViewer && {
        icon: 'flag-outline',
        label: t('map.place.report'),
        onPress: () => setOverlay('report'),
      },
    !isOwn &&
      isModerator && {
        icon: 'eye-off-outline',
        label: t('map.place.hide'),
        isDestructive: true,
        onPress: () => void applyDecision('hide'),
      },
  ]);

  if (menuItems.length === 0)
    return <Tag tone="warning" icon="flag-outline" label={t('map.place.reported')} />;

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('map.place.menu')}
        disabled={isDeleting}
        onPress={() => setOverlay('menu')}
      />
      {overlay === 'menu' && (
        <MenuSheet title={place.name} items={menuItems} onClose={closeOverlay} />
      )}
      {overlay === 'remove' && (
        <AlertDialog
          icon="trash-outline"
          isDestructive
          title={t('map.place.removeTitle')}
          message={t('map.place.removeMessage', { name: place.name })}
          confirmLabel={t('map.place.remove')}
          onConfirm={() =>
            void trackRequest(deletePlace({ id }), { message: t('map.place.removed') })
          }
          onClose={closeOverlay}
        />
      )}
      {overlay === 'report' && (
        <ReportSheet
          title={t('map.place.report')}
          sendReport={(reason) => reportPlace({ id, reportCreate: { reason } })}
          onClose={closeOverlay}
        />
      )}
    </>
  );
}
