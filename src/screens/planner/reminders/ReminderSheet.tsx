import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { IconTile } from '../../../components/IconTile';
import { Sheet } from '../../../components/Sheet';
import { getReminderTime } from '../../../domain/taskReminders';
import { useFormat } from '../../../hooks/useFormat';
import { useReminderPermission } from '../../../hooks/useReminderPermission';
import { useReminderPreference } from '../../../hooks/useReminderPreference';
import { useToday } from '../../../hooks/useToday';
import { describeError } from '../../../i18n/describeError';
import { spacing } from '../../../theme/tokens';

type Props = { onClose: () => void };

/** Explains reminders before the system asks for the permission, and turns them on or off. */
export function ReminderSheet({ onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const time = formatTime(getReminderTime(useToday()));
  const { permission, requestPermission } = useReminderPermission();
  const { isMuted, isSaving, setIsMuted } = useReminderPreference();
  const [errorMessage, setErrorMessage] = useState('');
  const isEnabled = permission === 'granted' && !isMuted;

  async function savePreference(shouldMute: boolean): Promise<void> {
    const error = await setIsMuted(shouldMute);
    setErrorMessage(error ? describeError(t, error) : '');
  }

  async function enableReminders(): Promise<void> {
    if ((await requestPermission()) === 'granted' && isMuted) await savePreference(false);
  }

  const footer =
    permission === 'denied' ? (
      <Button label={t('common.openSettings')} onPress={() => void Linking.openSettings()} />
    ) : (
      <Button
        label={t(isEnabled ? 'planner.reminders.disable' : 'planner.reminders.enable')}
        variant={isEnabled ? 'secondary' : 'primary'}
        isLoading={isSaving}
        onPress={() => void (isEnabled ? savePreference(true) : enableReminders())}
      />
    );

  return (
    <Sheet title={t('planner.reminders.title')} footer={footer} onClose={onClose}>
      <View style={styles.explanation}>
        <IconTile tone="primary" icon="alarm-outline" size={56} isRound />
        <AppText color="secondary" style={styles.text}>
          {t('planner.reminders.explanation', { time })}
        </AppText>
      </View>
      {isEnabled && (
        <Banner tone="success" icon="checkmark-circle" message={t('planner.reminders.enabled')} />
      )}
      {permission === 'denied' && (
        <Banner
          tone="warning"
          icon="notifications-off-outline"
          message={t('planner.reminders.denied')}
        />
      )}
      {errorMessage ? (
        <Banner tone="error" icon="alert-circle-outline" message={errorMessage} />
      ) : null}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  explanation: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
