import isEqual from 'lodash/isEqual';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BoardFilters } from './BoardFilters';
import { EntryList } from './EntryList';
import { OwnEntryFooter } from './OwnEntryFooter';
import { StaleCopyBanner } from '../../../components/StaleCopyBanner';
import { ToastSlot } from '../../../components/ToastSlot';
import { getDefaultSelection, type BoardSelection } from '../../../domain/leaderboards';
import { spacing } from '../../../theme/tokens';
import { useLeaderboard, useLeaderboardOptions } from '../queries';
import { TabContent } from '../TabContent';

export function LeaderboardTab(): ReactNode {
  const options = useLeaderboardOptions().data;
  const defaultSelection = options && getDefaultSelection(options);
  // Undefined for the default board, so that it has one cache entry and one offline copy.
  const [selection, setSelection] = useState<BoardSelection>();
  const query = useLeaderboard(selection && `${selection.boardId}:${selection.month}`);
  const isPastMonth = selection !== undefined && selection.month !== defaultSelection?.month;
  const leaderboard = query.data;

  return (
    <>
      {options && defaultSelection && (
        <View style={styles.filters}>
          <BoardFilters
            options={options}
            selection={selection ?? defaultSelection}
            onChange={(value) => setSelection(isEqual(value, defaultSelection) ? undefined : value)}
          />
        </View>
      )}
      {leaderboard ? (
        <>
          <EntryList
            key={leaderboard.boardKey}
            leaderboard={leaderboard}
            isPastMonth={isPastMonth}
            banner={<StaleCopyBanner query={query} />}
          />
          <ToastSlot />
          <OwnEntryFooter leaderboard={leaderboard} isPastMonth={isPastMonth} />
        </>
      ) : (
        <TabContent query={query} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
