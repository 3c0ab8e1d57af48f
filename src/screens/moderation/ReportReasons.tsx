import countBy from 'lodash/countBy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ReportResponse } from '../../api/generated';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { REPORT_REASON_CODES } from '../../domain/reportReasons';
import { createThemedStyles } from '../../theme/ThemeContext';
import { spacing } from '../../theme/tokens';

type Props = { reports: ReportResponse[] };

export function ReportReasons({ reports }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.reasons}>
      <View style={styles.heading}>
        <Icon name="flag" size={16} tone="warning" />
        <AppText variant="label" tone="warning">
          {t('moderation.reportCount', { count: reports.length })}
        </AppText>
      </View>
      {Object.entries(countBy(reports, 'reason')).map(([reason, count]) => {
        const code = REPORT_REASON_CODES.find((item) => item === reason);
        const label = code ? t(`community.report.reasons.${code}`) : reason;
        return (
          <AppText key={reason} variant="caption" tone="warning">
            {count > 1 ? `${label} ×\u00a0${count}` : label}
          </AppText>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  reasons: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: tones.warning.background,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
}));
