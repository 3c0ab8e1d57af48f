import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { PodiumColumn } from './PodiumColumn';
import type { LeaderboardRow } from '../../../api/generated';
import { PrimaryGradient } from '../../../components/PrimaryGradient';
import { radii, spacing } from '../../../theme/tokens';

type Props = { entries: LeaderboardRow[] };

export function Podium({ entries: [first, second, third] }: Props): ReactNode {
  return (
    <PrimaryGradient style={styles.podium}>
      {[second, first, third].map(
        (entry) => entry && <PodiumColumn key={entry.userId} entry={entry} />,
      )}
    </PrimaryGradient>
  );
}

const styles = StyleSheet.create({
  podium: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xl,
    borderRadius: radii.hero,
    overflow: 'hidden',
  },
});
