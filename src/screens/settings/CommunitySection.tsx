import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LeaderboardRow } from './LeaderboardRow';
import { useUserSetting } from './useUserSetting';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { SwitchRow } from '../../components/SwitchRow';

export function CommunitySection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isOptedIn, saveOptIn] = useUserSetting('peerComparisonOptIn');

  return (
    <Section title={t('settings.community')}>
      <RowGroup>
        <SwitchRow
          icon="people-outline"
          title={t('settings.peerComparison.title')}
          subtitle={t('settings.peerComparison.description')}
          value={isOptedIn}
          onChange={saveOptIn}
        />
        <LeaderboardRow />
        <ListRow
          icon="ban-outline"
          title={t('settings.blockedUsers')}
          onPress={() => navigation.navigate('BlockedUsers')}
        />
      </RowGroup>
    </Section>
  );
}
