import { useNavigation } from '@react-navigation/native';
import compact from 'lodash/compact';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { ActivityRow } from '../../components/activity/ActivityRow';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { TextButton } from '../../components/TextButton';
import { useAppSelector } from '../../store/hooks';
import { selectActivityById } from '../../store/recordSelectors';
import { createThemedStyles } from '../../theme/ThemeContext';
import { spacing } from '../../theme/tokens';

type Props = { activityIds: string[]; onShowDay: (date: Date) => void; onClose: () => void };

/** Shows a saved activity whose row may be out of view, without moving or unfiltering the list. */
export function SavedActivityCard({ activityIds, onShowDay, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const activities = useAppSelector(
    (state) => compact(activityIds.map((id) => selectActivityById(state, id))),
    shallowEqual,
  );
  const [activity] = activities;
  if (!activity) return null;

  return (
    <Card isPadded={false} style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" variant="label" style={styles.title}>
          {t('logbook.saved.title', { count: activities.length })}
        </AppText>
        <TextButton
          label={t('logbook.saved.showDay')}
          onPress={() => onShowDay(new Date(activity.at))}
        />
        <IconButton icon="close" label={t('common.close')} color="secondary" onPress={onClose} />
      </View>
      <ActivityRow
        activity={activity}
        dateStyle="day"
        onPress={() => navigation.navigate('ActivityDetail', { activityId: activity.id })}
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
  title: { flex: 1, paddingVertical: spacing.xs },
}));
