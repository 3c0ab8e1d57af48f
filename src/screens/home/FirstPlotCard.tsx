import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Landscape } from '../../components/art/Landscape';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { spacing } from '../../theme/tokens';

/** Keeps the button in the viewport of a small phone. */
const LANDSCAPE_HEIGHT_RATIO = 0.28;

export function FirstPlotCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const height = Math.round(useWindowDimensions().height * LANDSCAPE_HEIGHT_RATIO);

  return (
    <Card isPadded={false}>
      <Landscape style={{ height }} />
      <View style={styles.content}>
        <AppText role="heading" variant="figure" align="center">
          {t('home.firstPlot.title')}
        </AppText>
        <AppText color="secondary" align="center">
          {t('home.firstPlot.message')}
        </AppText>
        <Button
          icon="add"
          label={t('home.firstPlot.action')}
          onPress={() => navigation.navigate('PlotEditor')}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, padding: spacing.lg },
  button: { marginTop: spacing.sm },
});
