import { useNavigation } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActivityRow } from '../../components/activity/ActivityRow';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import type { Activity } from '../../domain/records';
import { useScreenActivities } from '../../hooks/useScreenActivities';
import { useToday } from '../../hooks/useToday';

const ACTIVITY_COUNT = 5;

export function RecentActivitySection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const activities = useScreenActivities().slice(0, ACTIVITY_COUNT);
  const openActivity = useCallback(
    ({ id }: Activity) => navigation.navigate('ActivityDetail', { activityId: id }),
    [navigation],
  );
  if (activities.length === 0) return null;

  return (
    <Section
      title={t('home.recentActivity')}
      action={{
        label: t('common.tabs.Logbook'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Logbook' }),
      }}
    >
      {/* The key renews the memoized rows' relative dates at midnight. */}
      <RowGroup key={today}>
        {activities.map((activity) => (
          <ActivityRow
            key={activity.id}
            activity={activity}
            dateStyle="day"
            onPress={openActivity}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
