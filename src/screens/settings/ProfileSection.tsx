import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HomeLocationSheet } from './HomeLocationSheet';
import { ModerationRow } from './ModerationRow';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { joinDetails } from '../../domain/text';
import { useFormat } from '../../hooks/useFormat';
import { useAppSelector } from '../../store/hooks';
import { selectUser } from '../../store/sessionSlice';

const DEGREE_FRACTION_DIGITS = 3;

export function ProfileSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatNumber } = useFormat();
  const { homeLat, homeLng, isModerator } = useAppSelector(selectUser);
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
      <RowGroup>
        <ListRow
          icon="person-outline"
          title={t('settings.editProfile')}
          onPress={() => navigation.navigate('ProfileEditor')}
        />
        <ListRow
          icon="location-outline"
          title={t('settings.homeLocation.title')}
          subtitle={locationText}
          onPress={() => setIsSheetOpen(true)}
        />
        {isModerator && <ModerationRow />}
      </RowGroup>
      {isSheetOpen && (
        <HomeLocationSheet hasLocation={hasLocation} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
