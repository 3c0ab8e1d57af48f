import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import SeedlingImage from '../../../assets/illustrations/seedling.svg';
import { ActivityRow } from '../../components/activity/ActivityRow';
import { Card } from '../../components/Card';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { StateMessage } from '../../components/StateMessage';
import { useNow } from '../../hooks/useClock';
import { useAppSelector } from '../../store/hooks';
import { selectActivities } from '../../store/recordSelectors';

const ACTIVITY_COUNT = 5;

export function RecentActivitySection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const activities = useAppSelector(selectActivities).slice(0, ACTIVITY_COUNT);
  // The rows' relative dates change at midnight.
  useNow();

  if (activities.length === 0) {
    return (
      <Card isPadded={false}>
        <StateMessage
          illustration={SeedlingImage}
          title={t('home.recent.emptyTitle')}
          message={t('home.recent.emptyMessage')}
          action={{
            label: t('home.recent.emptyAction'),
            onPress: () => navigation.navigate('ActivityForm'),
          }}
        />
      </Card>
    );
  }

  return (
    <Section
      title={t('home.recent.title')}
      action={{
        label: t('common.tabs.Logbook'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Logbook' }),
      }}
    >
      <RowGroup>
        {activities.map((activity) => (
          <ActivityRow
            key={activity.id}
            activity={activity}
            dateStyle="day"
            onPress={() => navigation.navigate('ActivityDetail', { activityId: activity.id })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
