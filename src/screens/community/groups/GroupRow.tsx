import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GroupImage } from './GroupImage';
import { useGroupMembership } from './useGroupMembership';
import { useGroupSubtitle } from './useGroupSubtitle';
import type { GroupResponse } from '../../../api/generated';
import { Chip } from '../../../components/Chip';
import { Icon } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { useLocalizedNames } from '../../../hooks/useLocalizedNames';
import { spacing } from '../../../theme/tokens';

type Props = { group: GroupResponse };

export function GroupRow({ group }: Props): ReactNode {
  const { t } = useTranslation();
  const { getGroupName } = useLocalizedNames();
  const navigation = useNavigation();
  const subtitle = useGroupSubtitle(group);
  const { toggleMembership } = useGroupMembership(group);
  const { id, isMember } = group;
  const name = getGroupName(group);

  return (
    <View style={[styles.row, !isMember && styles.rowWithButton]}>
      <View style={styles.link}>
        <ListRow
          title={name}
          subtitle={subtitle}
          aria-valuetext={isMember ? t('community.groups.member') : undefined}
          leading={
            <IconTile>
              <GroupImage group={group} size={26} />
            </IconTile>
          }
          trailing={isMember ? <Icon name="checkmark-circle" size={24} color="primary" /> : null}
          onPress={() => navigation.navigate('Group', { groupId: id })}
        />
      </View>
      {!isMember && (
        <View style={styles.button}>
          <Chip
            label={t('community.groups.join')}
            aria-label={t('community.groups.joinNamed', { name })}
            onPress={toggleMembership}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  rowWithButton: { paddingRight: spacing.md },
  link: { flex: 1 },
  button: { marginLeft: -spacing.sm },
});
