import { createElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import BronzeMedalImage from '../../../../assets/badges/bronze-medal.svg';
import GoldMedalImage from '../../../../assets/badges/gold-medal.svg';
import SilverMedalImage from '../../../../assets/badges/silver-medal.svg';
import { AppText } from '../../../components/AppText';
import { useFormat } from '../../../hooks/useFormat';

type Props = { rank: number; size?: number };

const MEDAL_IMAGES = [GoldMedalImage, SilverMedalImage, BronzeMedalImage];

export function RankMark({ rank, size = 30 }: Props): ReactNode {
  const { formatNumber } = useFormat();
  const medalImage = MEDAL_IMAGES[rank - 1];

  return (
    <View style={[styles.mark, { minWidth: size }]}>
      {medalImage ? (
        createElement(medalImage, { width: size, height: size })
      ) : (
        <AppText variant="bodyStrong">{formatNumber(rank)}</AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { alignItems: 'center' },
});
