import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EntryRow } from './EntryRow';
import { Podium } from './Podium';
import { UpdateStatus } from './UpdateStatus';
import TrophyImage from '../../../../assets/badges/trophy.svg';
import type { LeaderboardResponse } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { RowGroupItem } from '../../../components/RowGroupItem';
import { StateMessage } from '../../../components/StateMessage';
import { selectPodiumEntries } from '../../../domain/leaderboards';
import { useContentPadding } from '../../../hooks/useContentPadding';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { spacing } from '../../../theme/tokens';
import { useAchievementsRefetch } from '../useAchievementsRefetch';

type Props = { leaderboard: LeaderboardResponse; isPastMonth: boolean; banner: ReactNode };

export function EntryList({ leaderboard, isPastMonth, banner }: Props): ReactNode {
  const { t } = useTranslation();
  const padding = useContentPadding();
  const refreshControl = useRefreshControl(useAchievementsRefetch());
  const { items, nextCursor, updatedAt } = leaderboard;
  const podiumEntries = selectPodiumEntries(items);
  const rows = items.slice(podiumEntries.length);
  const emptyKind = isPastMonth ? 'pastEmpty' : 'empty';

  return (
    <FlashList
      data={rows}
      keyExtractor={({ userId }) => userId}
      renderItem={({ item, index }) => (
        <RowGroupItem isFirst={index === 0} isLast={index === rows.length - 1}>
          <EntryRow entry={item} boardEntries={items} />
        </RowGroupItem>
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          {banner}
          {podiumEntries.length > 0 && <Podium entries={podiumEntries} />}
          {items.length === 0 && (
            <StateMessage
              illustration={TrophyImage}
              title={t(`achievements.leaderboard.${emptyKind}Title`)}
              message={t(`achievements.leaderboard.${emptyKind}Message`)}
            />
          )}
          <UpdateStatus updatedAt={updatedAt} />
        </View>
      }
      ListFooterComponent={
        nextCursor ? (
          <AppText variant="caption" color="muted" align="center" style={styles.footer}>
            {t('achievements.leaderboard.truncated', { number: items.length })}
          </AppText>
        ) : null
      }
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      contentContainerStyle={padding}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg, paddingBottom: spacing.lg },
  footer: { paddingTop: spacing.lg },
});
