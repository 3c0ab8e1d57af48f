import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Screen } from './Screen';
import { StateMessage } from './StateMessage';
import WarningImage from '../../assets/illustrations/warning.svg';

type Props = { onRetry: () => void };

export function RecoveryScreen({ onRetry }: Props): ReactNode {
  const { t } = useTranslation();

  // The splash screen is still up when the error came from the first screen.
  useEffect(() => hideSplashScreen(), []);

  return (
    <Screen>
      <View style={styles.content}>
        <StateMessage
          illustration={WarningImage}
          title={t('common.recovery.title')}
          message={t('common.recovery.message')}
          action={{ label: t('common.recovery.action'), onPress: onRetry }}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, justifyContent: 'center' },
});
