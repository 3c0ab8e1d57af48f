import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Coordinate } from '../../api/generated';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { SubmitError } from '../../components/form/SubmitError';
import { useDiscardGuard } from '../../components/form/useDiscardGuard';
import { MapPin } from '../../components/map/MapPin';
import { useHomeLocation } from '../../components/profile/useHomeLocation';
import { Screen } from '../../components/Screen';
import { ScreenFooter } from '../../components/ScreenFooter';
import { StackHeader } from '../../components/StackHeader';
import { getStartRegion } from '../../domain/plotRegions';
import { findHomeCoordinate, getDefaultLocation } from '../../domain/plots';
import { useShowToast } from '../../hooks/useShowToast';
import { useServices } from '../../services/ServicesContext';
import { useAppSelector } from '../../store/hooks';
import { selectUser } from '../../store/sessionSlice';

export function HomeLocationScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const { MapView } = useServices();
  const user = useAppSelector(selectUser);
  const { isSaving, error, saveCoordinate } = useHomeLocation();
  const [pickedCoordinate, setPickedCoordinate] = useState<Coordinate>();
  const { discardDialog, closeForm } = useDiscardGuard(pickedCoordinate !== undefined);
  const title = t('settings.homeLocation.title');
  const coordinate = pickedCoordinate ?? findHomeCoordinate(user);
  const marker = coordinate && {
    id: 'home',
    coordinate,
    label: title,
    children: <MapPin icon="home" />,
    onDragEnd: setPickedCoordinate,
  };

  async function saveLocation(): Promise<void> {
    if (!(await saveCoordinate(coordinate))) return;
    if (navigation.isFocused()) closeForm();
    showToast({ message: t('settings.homeLocation.saved') });
  }

  return (
    <Screen>
      <StackHeader title={title} />
      <View style={styles.map}>
        <MapView
          label={t('settings.homeLocation.map')}
          initialRegion={getStartRegion(getDefaultLocation(user), [], user)}
          markers={marker ? [marker] : []}
          onPress={setPickedCoordinate}
        />
      </View>
      <ScreenFooter>
        <AppText color="secondary">{t('settings.homeLocation.mapHint')}</AppText>
        <SubmitError message={error?.message} />
        <Button
          label={t('common.save')}
          disabled={!pickedCoordinate}
          isLoading={isSaving}
          onPress={saveLocation}
        />
      </ScreenFooter>
      {discardDialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
});
