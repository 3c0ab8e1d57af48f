import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getUserName } from './getUserName';
import { UserAvatar } from './UserAvatar';
import type { PublicUser } from '../../api/generated';
import { spacing } from '../../theme/tokens';
import { Chip } from '../Chip';
import { ListRow } from '../ListRow';
import type { LabeledAction } from '../TextButton';

type Props = { user: PublicUser; action?: LabeledAction };

/** With less room for the user, the action moves to a line of its own. */
const MIN_USER_WIDTH = 216;

/** Opens the user's public profile. */
export function UserRow({ user, action }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = getUserName(t, user);

  return (
    <View style={styles.row}>
      <View style={styles.user}>
        <ListRow
          title={name}
          subtitle={user.skillLevel ? t(`common.skillLevels.${user.skillLevel}`) : undefined}
          leading={<UserAvatar user={user} />}
          trailing={action ? null : undefined}
          onPress={() =>
            navigation.dispatch(StackActions.push('PublicProfile', { userId: user.id }))
          }
        />
      </View>
      {action && (
        <View style={styles.action}>
          <Chip {...action} aria-label={`${action.label} ${name}`} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  user: { flexGrow: 1, flexBasis: MIN_USER_WIDTH },
  action: { paddingRight: spacing.md, paddingVertical: spacing.sm },
});
