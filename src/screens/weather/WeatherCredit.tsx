import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { TextButton } from '../../components/TextButton';
import { spacing } from '../../theme/tokens';

const LICENSE_URL = 'https://creativecommons.org/licenses/by/4.0/';

export function WeatherCredit(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.credit}>
      <AppText variant="caption" color="muted" align="center">
        {t('weather.credit')}
      </AppText>
      <TextButton label={t('weather.license')} onPress={() => void Linking.openURL(LICENSE_URL)} />
    </View>
  );
}

const styles = StyleSheet.create({
  credit: { alignItems: 'center', gap: spacing.xs, paddingBottom: spacing.md },
});
