import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import type { MapCamera } from './useMapCamera';
import type { NearbyItems } from './useNearbyItems';
import { Banner } from '../../components/Banner';
import { isNearCenter } from '../../domain/nearbyRegions';
import { selectIsOffline } from '../../store/connectionSlice';
import { useAppSelector } from '../../store/hooks';

type Props = { camera: MapCamera; nearby: NearbyItems };

export function MapStatusBanner({ camera: { origin, visibleRegion }, nearby }: Props): ReactNode {
  const { t } = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  const { status, regionName: region } = origin;
  const isOnRegion =
    status !== 'granted' && isNearCenter(origin.regionCentroid, visibleRegion.center);

  if (isOffline) {
    const message = t(isOnRegion ? 'map.status.offlineOnRegion' : 'map.status.offline', { region });
    return <Banner tone="warning" icon="cloud-offline-outline" message={message} />;
  }
  if (nearby.hasFailed) {
    return (
      <Banner
        tone="error"
        icon="alert-circle-outline"
        message={t('map.status.loadFailed')}
        action={{ label: t('common.retry'), onPress: nearby.refetch }}
      />
    );
  }
  if (!isOnRegion || status === 'unknown') return null;

  const actions = {
    undetermined: { label: t('map.status.useLocation'), onPress: origin.locateDevice },
    denied: { label: t('common.openSettings'), onPress: () => Linking.openSettings() },
    unavailable: { label: t('common.retry'), onPress: origin.locateDevice },
  };
  return (
    <Banner
      tone={status === 'undetermined' ? 'watering' : 'warning'}
      icon="navigate-outline"
      message={t(`map.status.${status}`, { region })}
      action={actions[status]}
    />
  );
}
