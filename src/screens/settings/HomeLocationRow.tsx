import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HomeLocationSheet } from './HomeLocationSheet';
import { ListRow } from '../../components/ListRow';
import { SettingIcon } from '../../components/SettingIcon';
import { joinDetails } from '../../domain/text';
import { useFormat } from '../../hooks/useFormat';
import { useAppSelector } from '../../store/hooks';
import { selectUser } from '../../store/sessionSlice';

const DEGREE_FRACTION_DIGITS = 3;

export function HomeLocationRow(): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { homeLat, homeLng } = useAppSelector(selectUser);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function formatDegrees(degrees: number, direction: 'north' | 'south' | 'east' | 'west'): string {
    return t(`settings.homeLocation.degrees.${direction}`, {
      degrees: formatNumber(Math.abs(degrees), DEGREE_FRACTION_DIGITS),
    });
  }

  const hasLocation = homeLat !== null && homeLng !== null;
  const locationText = hasLocation
    ? joinDetails([
        formatDegrees(homeLat, homeLat < 0 ? 'south' : 'north'),
        formatDegrees(homeLng, homeLng < 0 ? 'west' : 'east'),
      ])
    : t('settings.homeLocation.notSet');

  return (
    <>
      <ListRow
        leading={<SettingIcon icon="location-outline" tone="harvest" />}
        title={t('settings.homeLocation.title')}
        subtitle={locationText}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <HomeLocationSheet hasLocation={hasLocation} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
