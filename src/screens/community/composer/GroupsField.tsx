import { useNavigation } from '@react-navigation/native';
import xor from 'lodash/xor';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { GroupSummary } from '../../../api/generated';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { Field } from '../../../components/form/Field';
import type { PostFormValues } from '../../../domain/postForm';
import { GroupImage } from '../groups/GroupImage';

type Props = { control: Control<PostFormValues>; joinedGroups: GroupSummary[] };

export function GroupsField({ control, joinedGroups }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { field, fieldState } = useController({ control, name: 'groupIds' });

  return (
    <Field
      label={t('community.composer.groups')}
      hint={joinedGroups.length === 0 ? t('community.composer.noGroups') : undefined}
      errorKey={fieldState.error?.message}
      action={{
        label: t('community.groups.find'),
        onPress: () => navigation.navigate('GroupList'),
      }}
    >
      <ChipRow wrap>
        {joinedGroups.map((group) => {
          const isSelected = field.value.includes(group.id);
          return (
            <Chip
              key={group.id}
              role="checkbox"
              label={group.name}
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
