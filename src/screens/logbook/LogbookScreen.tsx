import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActivityRow } from '../../components/activity/ActivityRow';
import { AddActivityButton } from '../../components/activity/AddActivityButton';
import { RowGroupItem } from '../../components/RowGroupItem';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { TabHeader } from '../../components/TabHeader';
import { flattenDays, groupActivitiesByDay } from '../../domain/activityDays';
import { useContentPadding } from '../../hooks/useContentPadding';
import { useFormat } from '../../hooks/useFormat';
import { useAppSelector } from '../../store/hooks';
import { selectActivities } from '../../store/recordSelectors';

type Props = StaticScreenProps<{ plotId?: string; crop?: string } | undefined>;

export function LogbookScreen(_props: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDay } = useFormat();
  const padding = useContentPadding({ hasFloatingButton: true });
  const activities = useAppSelector(selectActivities);
  const items = useMemo(() => flattenDays(groupActivitiesByDay(activities)), [activities]);
  return (
    <Screen>
      <TabHeader title={t('common.tabs.Logbook')} />
      <FlashList
        data={items}
        contentContainerStyle={padding}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) =>
          item.kind === 'day' ? (
            <Section title={formatDay(item.day.date)} />
          ) : (
            <RowGroupItem isFirst={item.isFirst} isLast={item.isLast}>
              <ActivityRow
                activity={item.activity}
                dateStyle="time"
                onPress={() =>
                  navigation.navigate('ActivityDetail', { activityId: item.activity.id })
                }
              />
            </RowGroupItem>
          )
        }
      />
      <AddActivityButton />
    </Screen>
  );
}
