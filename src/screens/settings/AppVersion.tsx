import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import LogoImage from '../../../assets/brand/logo.svg';
import { version } from '../../../package.json';
import { AppText } from '../../components/AppText';
import { spacing } from '../../theme/tokens';

export function AppVersion(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <LogoImage aria-hidden width={20} height={20} />
      <AppText variant="caption" color="muted">
        {t('settings.version', { version })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
});
