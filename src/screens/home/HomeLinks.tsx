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
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
