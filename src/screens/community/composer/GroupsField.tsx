import { useNavigation } from '@react-navigation/native';
import differenceBy from 'lodash/differenceBy';
import union from 'lodash/union';
import xor from 'lodash/xor';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { GroupSummary } from '../../../api/generated';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { Field } from '../../../components/form/Field';
import type { PostFormValues } from '../../../domain/postForm';
import { useLocalizedNames } from '../../../hooks/useLocalizedNames';
import { GroupImage } from '../groups/GroupImage';

type Props = { control: Control<PostFormValues>; joinedGroups: GroupSummary[] };

export function GroupsField({ control, joinedGroups }: Props): ReactNode {
  const { t } = useTranslation();
  const { getGroupName } = useLocalizedNames();
  const navigation = useNavigation();
  const { field, fieldState } = useController({ control, name: 'groupIds' });
  // Undefined until "Find groups" is pressed. A group joined from there is one to post in.
  const knownGroups = useRef<GroupSummary[]>(undefined);

  const selectGroups = useEffectEvent((groups: GroupSummary[]) =>
    field.onChange(
      union(
        field.value,
        groups.map(({ id }) => id),
      ),
    ),
  );

  useEffect(() => {
    if (!knownGroups.current) return;
    const newGroups = differenceBy(joinedGroups, knownGroups.current, 'id');
    knownGroups.current = joinedGroups;
    if (newGroups.length > 0) selectGroups(newGroups);
  }, [joinedGroups]);

  function openGroupList(): void {
    knownGroups.current = joinedGroups;
    navigation.navigate('GroupList');
  }

  return (
    <Field
      label={t('community.composer.groups')}
      hint={joinedGroups.length === 0 ? t('community.composer.noGroups') : undefined}
      errorKey={fieldState.error?.message}
      action={{
        label: t('community.groups.find'),
        onPress: openGroupList,
      }}
    >
      <ChipRow wrap>
        {joinedGroups.map((group) => {
          const isSelected = field.value.includes(group.id);
          return (
            <Chip
              key={group.id}
              role="checkbox"
              label={getGroupName(group)}
              isSelected={isSelected}
              icon={isSelected ? 'checkmark' : undefined}
              image={!isSelected && <GroupImage group={group} size={18} />}
              onPress={() => field.onChange(xor(field.value, [group.id]))}
            />
          );
        })}
      </ChipRow>
    </Field>
  );
}
