import { useNavigation } from '@react-navigation/native';
import xor from 'lodash/xor';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '../../components/Chip';
import { MapButton } from '../../components/map/MapButton';
import { MAP_LAYERS, type MapLayer } from '../../domain/mapItems';
import { spacing } from '../../theme/tokens';

type Props = { hiddenLayers: MapLayer[]; onChange: (hiddenLayers: MapLayer[]) => void };

export function MapToolbar({ hiddenLayers, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.toolbar}>
      <MapButton icon="arrow-back" label={t('common.back')} onPress={navigation.goBack} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {MAP_LAYERS.map((layer) => (
          <Chip
            key={layer}
            role="checkbox"
            label={t(`map.layers.${layer}`)}
            isSelected={!hiddenLayers.includes(layer)}
            onPress={() => onChange(xor(hiddenLayers, [layer]))}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingLeft: spacing.lg },
  chips: { gap: spacing.sm, paddingRight: spacing.lg },
});
