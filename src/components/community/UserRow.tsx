import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { UserHeading } from './UserHeading';
import type { PublicUser } from '../../api/generated';
import { spacing } from '../../theme/tokens';

type Props = { user: PublicUser; trailing?: ReactNode };

export function UserRow({ user, trailing }: Props): ReactNode {
  return (
    <View style={styles.row}>
      <UserHeading user={user} trailing={trailing} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
