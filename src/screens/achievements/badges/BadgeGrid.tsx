import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { BadgeSheet } from './BadgeSheet';
import { BadgeTile } from './BadgeTile';
import type { BadgeResponse } from '../../../api/generated';
import { Card } from '../../../components/Card';
import { spacing } from '../../../theme/tokens';

type Props = { badges: BadgeResponse[] };

export function BadgeGrid({ badges }: Props): ReactNode {
  const [selectedBadge, setSelectedBadge] = useState<BadgeResponse>();

  return (
    <Card isPadded={false} style={styles.grid}>
      {badges.map((badge) => (
        <BadgeTile key={badge.code} badge={badge} onPress={() => setSelectedBadge(badge)} />
      ))}
      {selectedBadge && (
        <BadgeSheet badge={selectedBadge} onClose={() => setSelectedBadge(undefined)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
});
