import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ScoringSheet } from './ScoringSheet';
import { AppText } from '../../../components/AppText';
import { TextButton } from '../../../components/TextButton';
import { useFormat } from '../../../hooks/useFormat';
import { spacing } from '../../../theme/tokens';

type Props = { updatedAt: string | null };

export function UpdateStatus({ updatedAt }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatAge } = useFormat();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <View style={styles.row}>
      <AppText variant="caption" color="muted" style={styles.text}>
        {updatedAt
          ? t('achievements.leaderboard.updated', { age: formatAge(new Date(updatedAt)) })
          : t('achievements.leaderboard.notUpdated')}
      </AppText>
      <TextButton
        label={t('achievements.leaderboard.scoring.title')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <ScoringSheet onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
