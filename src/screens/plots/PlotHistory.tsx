import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActivityRow } from '../../components/activity/ActivityRow';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import type { Activity } from '../../domain/records';

type Props = { plotId: string; activities: Activity[] };

const MAX_ROW_COUNT = 5;

export function PlotHistory({ plotId, activities }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openLogbook(): void {
    navigation.navigate('Tabs', { screen: 'Logbook', params: { plotId } }, { pop: true });
  }

  return (
    <Section
      title={t('plots.detail.history')}
      action={
        activities.length > 0 ? { label: t('common.seeAll'), onPress: openLogbook } : undefined
      }
    >
      <RowGroup>
        {activities.slice(0, MAX_ROW_COUNT).map((activity) => (
          <ActivityRow
            key={activity.id}
            activity={activity}
            dateStyle="day"
            isPlotNameHidden
            onPress={() => navigation.navigate('ActivityDetail', { activityId: activity.id })}
          />
        ))}
        {activities.length === 0 && (
          <ListRow
            icon="book-outline"
            title={t('plots.detail.noHistory')}
            subtitle={t('plots.detail.noHistoryHint')}
          />
        )}
      </RowGroup>
    </Section>
  );
}
