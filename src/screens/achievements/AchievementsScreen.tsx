import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BadgePreview } from './badges/BadgePreview';
import { BadgesTab } from './badges/BadgesTab';
import { ChallengesTab } from './challenges/ChallengesTab';
import { LeaderboardPreview } from './leaderboard/LeaderboardPreview';
import { LeaderboardTab } from './leaderboard/LeaderboardTab';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { StackHeader } from '../../components/StackHeader';
import { useDerivedDataInvalidation } from '../../hooks/useDerivedDataInvalidation';
import { spacing } from '../../theme/tokens';

const TABS = ['challenges', 'badges', 'leaderboard'] as const;

export function AchievementsScreen(): ReactNode {
  const { t } = useTranslation();
  const [tab, setTab] = useState<(typeof TABS)[number]>('challenges');
  useDerivedDataInvalidation();

  return (
    <Screen>
      <StackHeader title={t('achievements.title')} />
      <View style={styles.tabs}>
        <SegmentedControl
          label={t('achievements.title')}
          options={TABS.map((value) => ({ value, label: t(`achievements.tabs.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
      </View>
      {tab === 'challenges' && (
        <ChallengesTab
          footer={
            <>
              <BadgePreview onSeeAll={() => setTab('badges')} />
              <LeaderboardPreview onSeeAll={() => setTab('leaderboard')} />
            </>
          }
        />
      )}
      {tab === 'badges' && <BadgesTab />}
      {tab === 'leaderboard' && <LeaderboardTab />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
