import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSaveFailureToast } from './useSaveFailureToast';
import { api } from '../../api/generated';
import { ListRow } from '../../components/ListRow';
import { SettingIcon } from '../../components/SettingIcon';
import { Skeleton } from '../../components/Skeleton';
import { SwitchRow } from '../../components/SwitchRow';
import { TextButton } from '../../components/TextButton';
import { useStoredQuery } from '../../hooks/useStoredQuery';

export function LeaderboardRow(): ReactNode {
  const { t } = useTranslation();
  const showSaveFailure = useSaveFailureToast();
  const query = api.useGetLeaderboardPreferencesQuery();
  const { data, error, refetch } = useStoredQuery('leaderboardPreferences', query);
  const [savePreferences, mutation] = api.useSetLeaderboardPreferencesMutation();
  const isSaving = mutation.isLoading || (mutation.isSuccess && query.isFetching);
  const preferences = isSaving ? mutation.originalArgs?.leaderboardPreferences : data;

  async function saveVisibility(isVisible: boolean): Promise<void> {
    const result = await savePreferences({ leaderboardPreferences: { isOptedOut: !isVisible } });
    if (result.error) showSaveFailure(result.error);
  }

  const rowProps = {
    leading: <SettingIcon icon="podium-outline" tone="warning" />,
    title: t('settings.leaderboards.title'),
    subtitle: t('settings.leaderboards.description'),
  };

  if (preferences) {
    return <SwitchRow {...rowProps} value={!preferences.isOptedOut} onChange={saveVisibility} />;
  }
  if (!error) return <ListRow {...rowProps} trailing={<Skeleton width={50} height={30} />} />;
  return (
    <ListRow
      {...rowProps}
      subtitle={t('common.loadFailed')}
      trailing={<TextButton label={t('common.retry')} onPress={refetch} />}
    />
  );
}
