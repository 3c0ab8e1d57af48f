import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LeaderboardRow } from './LeaderboardRow';
import { useUserSetting } from './useUserSetting';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { SettingIcon } from '../../components/SettingIcon';
import { SwitchRow } from '../../components/SwitchRow';
import { useAppSelector } from '../../store/hooks';
import { selectUser } from '../../store/sessionSlice';

export function CommunitySection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const userId = useAppSelector(selectUser).id;
  const [isOptedIn, saveOptIn] = useUserSetting('peerComparisonOptIn');

  return (
    <Section title={t('settings.community')}>
      <RowGroup>
        <ListRow
          leading={<SettingIcon icon="person-circle-outline" tone="primary" />}
          title={t('settings.publicProfile')}
          onPress={() => navigation.navigate('PublicProfile', { userId })}
        />
        <SwitchRow
          leading={<SettingIcon icon="people-outline" tone="watering" />}
          title={t('settings.peerComparison.title')}
          subtitle={t('settings.peerComparison.description')}
          value={isOptedIn}
          onChange={saveOptIn}
        />
        <LeaderboardRow />
        <ListRow
          leading={<SettingIcon icon="ban-outline" tone="fertilizing" />}
          title={t('settings.blockedUsers')}
          onPress={() => navigation.navigate('BlockedUsers')}
        />
      </RowGroup>
    </Section>
  );
}
