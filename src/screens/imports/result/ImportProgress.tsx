import clamp from 'lodash/clamp';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import NotebookImage from '../../../../assets/illustrations/notebook.svg';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { RatioBar } from '../../../components/charts/RatioBar';
import { Icon } from '../../../components/Icon';
import { ScrollContent } from '../../../components/ScrollContent';
import { StateMessage } from '../../../components/StateMessage';
import { useAppSelector } from '../../../store/hooks';
import { selectActivities } from '../../../store/recordSelectors';
import { useTheme } from '../../../theme/ThemeContext';
import { spacing } from '../../../theme/tokens';
import type { ImportRun } from '../useImportRun';

type Props = { fileName: string; run: Extract<ImportRun, { stage: 'upload' | 'pull' }> };

const STEPS = ['upload', 'import', 'pull'] as const;

export function ImportProgress({ fileName, run }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const activityCount = useAppSelector((state) => selectActivities(state).length);
  const [initialCount] = useState(activityCount);

  // The integer part is the index of the current step. The server reports no progress for its own.
  const completedSteps =
    run.stage === 'upload'
      ? run.uploadRatio
      : STEPS.indexOf('pull') +
        clamp((activityCount - initialCount) / (run.result.importedCount || 1), 0, 1);
  const stepIndex = Math.floor(completedSteps);
  const ratio = completedSteps / STEPS.length;

  return (
    <ScrollContent>
      <StateMessage
        illustration={NotebookImage}
        title={t('imports.progress.title')}
        message={fileName}
      />
      <Card
        accessible
        role="progressbar"
        aria-label={t(`imports.progress.${STEPS[stepIndex] ?? 'pull'}`)}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(ratio * 100)}
        style={styles.steps}
      >
        <RatioBar ratio={ratio} tone="primary" />
        {STEPS.map((step, index) => (
          <View key={step} style={styles.step}>
            {index === stepIndex && (
              <ActivityIndicator color={colors.primary} style={styles.spinner} />
            )}
            {index < stepIndex && <Icon name="checkmark-circle" size={24} color="primary" />}
            {index > stepIndex && <Icon name="ellipse-outline" size={24} color="fieldBorder" />}
            <AppText
              variant={index === stepIndex ? 'bodyStrong' : 'body'}
              color={index > stepIndex ? 'muted' : 'text'}
              style={styles.label}
            >
              {t(`imports.progress.${step}`)}
            </AppText>
          </View>
        ))}
      </Card>
      <AppText variant="caption" color="muted" align="center">
        {t('imports.progress.hint')}
      </AppText>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  steps: { gap: spacing.lg },
  step: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  spinner: { width: spacing.xl, height: spacing.xl },
  label: { flex: 1 },
});
