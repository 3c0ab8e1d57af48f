import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { LegalConsent } from './LegalConsent';
import { ProviderButtons } from './ProviderButtons';
import LogoImage from '../../../assets/brand/logo.svg';
import { useSessionControls } from '../../auth/SessionContext';
import { AppText } from '../../components/AppText';
import { Landscape } from '../../components/art/Landscape';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useBottomInset } from '../../hooks/useBottomInset';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radii, sizes, spacing } from '../../theme/tokens';

export function WelcomeScreen(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const paddingBottom = useBottomInset() + spacing.lg;
  const { expiredAccount, isAccountDeleted } = useSessionControls();

  useEffect(() => {
    // An account without a password may need one of the providers on this screen.
    if (expiredAccount?.hasPassword) navigation.navigate('EmailAuth', { mode: 'signIn' });
  }, [expiredAccount, navigation]);

  function renderIntroduction(): ReactNode {
    if (isAccountDeleted) {
      return (
        <Banner
          tone="success"
          icon="checkmark-circle-outline"
          message={t('account.deletion.done')}
        />
      );
    }
    if (expiredAccount && !expiredAccount.hasPassword) {
      return (
        <Banner
          tone="warning"
          icon="cloud-upload-outline"
          message={t('onboarding.signIn.sessionExpired')}
        />
      );
    }
    return <AppText color="secondary">{t('onboarding.welcome.tagline')}</AppText>;
  }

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
          {renderIntroduction()}
        </View>
        <View style={styles.actions}>
          <View style={styles.group}>
            <Button
              icon="mail-outline"
              label={t('onboarding.welcome.continueWithEmail')}
              onPress={() => navigation.navigate('EmailAuth', { mode: 'signUp' })}
            />
            <ProviderButtons />
          </View>
          <Button
            variant="plain"
            label={t('onboarding.signUp.switchMode')}
            onPress={() => navigation.navigate('EmailAuth', { mode: 'signIn' })}
          />
          <LegalConsent />
        </View>
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { flexGrow: 1 },
  hero: { flexGrow: 8, minHeight: 150, overflow: 'hidden' },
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
  actions: { gap: spacing.xs },
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
}));
