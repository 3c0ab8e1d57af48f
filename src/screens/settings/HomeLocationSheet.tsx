import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { HomeLocationBanner } from '../../components/profile/HomeLocationBanner';
import { useHomeLocation } from '../../components/profile/useHomeLocation';
import { Sheet } from '../../components/Sheet';
import { useShowToast } from '../../hooks/useShowToast';

type Props = { hasLocation: boolean; onClose: () => void };

export function HomeLocationSheet({ hasLocation, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const { isSaving, error, saveDeviceLocation, removeLocation } = useHomeLocation();

  async function runCommand(command: () => Promise<boolean>, message: string): Promise<void> {
    if (!(await command())) return;
    onClose();
    showToast({ message });
  }

  function openMap(): void {
    onClose();
    navigation.navigate('HomeLocation');
  }

  return (
    <Sheet
      title={t('settings.homeLocation.title')}
      onClose={onClose}
      footer={
        <>
          <Button
            icon="navigate-outline"
            label={t('onboarding.location.allow')}
            isLoading={isSaving}
            onPress={() => runCommand(saveDeviceLocation, t('settings.homeLocation.saved'))}
          />
          <Button
            variant="secondary"
            icon="map-outline"
            label={t('settings.homeLocation.chooseOnMap')}
            onPress={openMap}
          />
          {hasLocation && (
            <Button
              variant="plainDanger"
              label={t('settings.homeLocation.remove')}
              disabled={isSaving}
              onPress={() => runCommand(removeLocation, t('settings.homeLocation.removed'))}
            />
          )}
        </>
      }
    >
      <AppText color="secondary">{t('settings.homeLocation.description')}</AppText>
      {error && <HomeLocationBanner error={error} />}
    </Sheet>
  );
}
