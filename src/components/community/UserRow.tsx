import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { UserHeading } from './UserHeading';
import type { PublicUser } from '../../api/generated';
import { spacing } from '../../theme/tokens';

type Props = { user: PublicUser; trailing?: ReactNode };

export function UserRow({ user, trailing }: Props): ReactNode {
  return (
    <View style={styles.row}>
      <View style={styles.user}>
        <UserHeading user={user} />
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  user: { flexGrow: 1, flexBasis: 220 },
});
