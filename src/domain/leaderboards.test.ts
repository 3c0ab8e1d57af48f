import { selectPodiumEntries, selectPreviewEntries } from './leaderboards';
import { buildEntry, buildLeaderboard } from '../../tests/achievementFactories';

it.each([
  [2, [1, 2, 3]],
  [9, [1, 2, 9]],
])('includes an own entry of rank %d once in the preview', (ownRank, expectedRanks) => {
  const entries = selectPreviewEntries(buildLeaderboard({ ownEntry: buildEntry(ownRank) }));

  expect(entries.map(({ rank }) => rank)).toEqual(expectedRanks);
});

it('keeps rank 4 off the podium when a higher rank is hidden', () => {
  const entries = selectPodiumEntries([1, 3, 4].map((rank) => buildEntry(rank)));

  expect(entries.map(({ rank }) => rank)).toEqual([1, 3]);
});
