import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import LogoImage from '../../../assets/brand/logo.svg';
import { useSessionControls } from '../../auth/SessionContext';
import { AppText } from '../../components/AppText';
import { Landscape } from '../../components/art/Landscape';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { useBottomInset } from '../../hooks/useBottomInset';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radii, sizes, spacing } from '../../theme/tokens';

const FEATURES = [
  { name: 'offline', icon: 'cloud-offline-outline', tone: 'watering' },
  { name: 'harvests', icon: 'basket-outline', tone: 'harvest' },
  { name: 'planning', icon: 'calendar-outline', tone: 'sowing' },
] as const;

export function WelcomeScreen(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const paddingBottom = useBottomInset() + spacing.xl;
  const isSessionExpired = useSessionControls().expiredAccount !== null;

  useEffect(() => {
    if (isSessionExpired) navigation.navigate('EmailAuth', { mode: 'signIn' });
  }, [isSessionExpired, navigation]);

  return (
    <ScrollView bounces={false} contentContainerStyle={styles.content}>
      <View style={styles.hero}>
        <Landscape style={StyleSheet.absoluteFill} />
      </View>
      <View style={[styles.panel, { paddingBottom }]}>
        <View style={styles.group}>
          <View style={styles.brand}>
            <LogoImage aria-hidden width={sizes.touchTarget} height={sizes.touchTarget} />
            <AppText role="heading" variant="display">
              {t('onboarding.welcome.appName')}
            </AppText>
          </View>
          <AppText color="secondary">{t('onboarding.welcome.tagline')}</AppText>
        </View>
        <View style={styles.features}>
          {FEATURES.map(({ name, icon, tone }) => (
            <View key={name} style={styles.feature}>
              <IconTile icon={icon} tone={tone} />
              <AppText variant="captionStrong" color="secondary" align="center">
                {t(`onboarding.welcome.features.${name}`)}
              </AppText>
            </View>
          ))}
        </View>
        <View style={styles.group}>
          <Button
            icon="mail-outline"
            label={t('onboarding.welcome.continueWithEmail')}
            onPress={() => navigation.navigate('EmailAuth', { mode: 'signUp' })}
          />
          <Button
            variant="secondary"
            label={t('onboarding.signUp.switchMode')}
            onPress={() => navigation.navigate('EmailAuth', { mode: 'signIn' })}
          />
        </View>
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { flexGrow: 1 },
  hero: { flexGrow: 3, minHeight: 170, overflow: 'hidden' },
  panel: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.lg,
    marginTop: -radii.sheet,
    padding: spacing.xl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.page,
  },
  group: { gap: spacing.md },
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  features: { flexDirection: 'row', gap: spacing.sm },
  feature: { flex: 1, alignItems: 'center', gap: spacing.sm },
}));
