import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActivityRow } from '../../components/activity/ActivityRow';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { TextButton } from '../../components/TextButton';
import type { Activity } from '../../domain/records';
import { useAppSelector } from '../../store/hooks';
import { selectActivityById } from '../../store/recordSelectors';
import { createThemedStyles } from '../../theme/ThemeContext';
import { spacing } from '../../theme/tokens';

type Props = { activityId: string; onShowDay: (activity: Activity) => void; onClose: () => void };

/** Shows a saved activity whose row may be out of view, without moving or unfiltering the list. */
export function SavedActivityCard({ activityId, onShowDay, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const activity = useAppSelector((state) => selectActivityById(state, activityId));
  if (!activity) return null;

  return (
    <Card isPadded={false} style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" variant="label" style={styles.title}>
          {t('logbook.saved.title')}
        </AppText>
        <TextButton label={t('logbook.saved.showDay')} onPress={() => onShowDay(activity)} />
        <IconButton icon="close" label={t('common.close')} color="secondary" onPress={onClose} />
      </View>
      <ActivityRow
        activity={activity}
        dateStyle="day"
        onPress={() => navigation.navigate('ActivityDetail', { activityId })}
      />
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  card: { marginHorizontal: spacing.lg, marginBottom: spacing.sm, borderColor: colors.primary },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    backgroundColor: tones.primary.background,
  },
  title: { flex: 1 },
}));
