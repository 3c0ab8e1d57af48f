import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { api, type NearbyPlace } from '../../api/generated';
import { AlertDialog } from '../../components/AlertDialog';
import { ReportSheet } from '../../components/community/ReportSheet';
import { IconButton } from '../../components/IconButton';
import { MenuSheet, type MenuItem } from '../../components/MenuSheet';
import { Tag } from '../../components/Tag';
import { useShowToast } from '../../hooks/useShowToast';
import { describeError } from '../../i18n/describeError';

type Props = {
  place: NearbyPlace;
  /** Called after a removal or a report, whose toast would cover this button. */
  onActionComplete: () => void;
};

export function PlaceMenuButton({ place, onActionComplete }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const [overlay, setOverlay] = useState<'menu' | 'remove' | 'report'>();
  const [deletePlace, { isLoading: isDeleting }] = api.useDeletePlaceMutation();
  const [reportPlace] = api.useReportPlaceMutation();
  const closeOverlay = (): void => setOverlay(undefined);

  async function removePlace(): Promise<void> {
    const { error } = await deletePlace({ id: place.id });
    if (error) {
      showToast({
        kind: 'error',
        message: t('common.sync.deleteRejected', { reason: describeError(t, error) }),
      });
      return;
    }
    onActionComplete();
    showToast({ message: t('map.place.removed') });
  }

  if (place.isReportedByViewer)
    return <Tag tone="warning" icon="flag-outline" label={t('map.place.reported')} />;

  const menuItems: MenuItem[] = place.isOwn
    ? [
        {
          icon: 'create-outline',
          label: t('map.place.edit'),
          onPress: () => navigation.navigate('PlaceForm', { place }),
        },
        {
          icon: 'trash-outline',
          label: t('map.place.remove'),
          isDestructive: true,
          onPress: () => setOverlay('remove'),
        },
      ]
    : [{ icon: 'flag-outline', label: t('map.place.report'), onPress: () => setOverlay('report') }];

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
          onConfirm={removePlace}
          onClose={closeOverlay}
        />
      )}
      {overlay === 'report' && (
        <ReportSheet
          title={t('map.place.report')}
          sendReport={async (reason) => {
            const result = await reportPlace({ id: place.id, reportCreate: { reason } });
            if (!result.error) onActionComplete();
            return result;
          }}
          onClose={closeOverlay}
        />
      )}
    </>
  );
}
