import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Button } from './Button';
import { RatioBar } from './charts/RatioBar';
import { SubmitError } from './form/SubmitError';
import type { FileExport } from '../hooks/useFileExport';
import { useTheme } from '../theme/ThemeContext';
import { spacing } from '../theme/tokens';

type Props = { label: string; fileExport: FileExport; onPress: () => void };

/** Starts an export, then shows its progress with a cancel button, or its failure. */
export function ExportButton({ label, fileExport, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isExporting, progress, errorMessage, cancelExport } = fileExport;

  if (!isExporting) {
    return (
      <View style={styles.group}>
        <SubmitError message={errorMessage} />
        <Button icon="share-outline" label={label} onPress={onPress} />
      </View>
    );
  }

  const percent = Math.floor((progress ?? 0) * 100);
  const status = t(`account.export.${progress === null ? 'preparing' : 'downloading'}`);
  return (
    <View style={styles.group}>
      <View
        accessible
        role="progressbar"
        aria-label={status}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.progress}
      >
        <View style={styles.status}>
          <ActivityIndicator color={colors.primary} />
          <AppText variant="label" style={styles.statusText}>
            {status}
          </AppText>
          {progress !== null && (
            <AppText variant="label">{t('account.export.percent', { percent })}</AppText>
          )}
        </View>
        <RatioBar ratio={progress ?? 0} tone="primary" />
      </View>
      <Button variant="secondary" label={t('common.cancel')} onPress={cancelExport} />
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  progress: { gap: spacing.sm, paddingBottom: spacing.sm },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  statusText: { flex: 1 },
});
