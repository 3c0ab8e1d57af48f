import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LinkTile } from './LinkTile';
import { spacing } from '../../theme/tokens';

export function HomeLinks(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      <LinkTile
        icon="leaf-outline"
        label={t('home.links.plots')}
        onPress={() => navigation.navigate('PlotList')}
      />
      <LinkTile
        icon="map-outline"
        label={t('home.links.map')}
        onPress={() => navigation.navigate('NearbyMap')}
      />
      <LinkTile
        icon="trophy-outline"
        label={t('home.links.achievements')}
        onPress={() => navigation.navigate('Achievements')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
