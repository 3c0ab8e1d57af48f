import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MainCropsField } from './MainCropsField';
import { RegionField } from './RegionField';
import { SkillLevelField } from './SkillLevelField';
import type { ProfileControl } from './useProfileForm';
import { limits } from '../../domain/limits.generated';
import { TextField } from '../form/TextField';

type Props = { control: ProfileControl };

export function ProfileFields({ control }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        control={control}
        name="displayName"
        label={t('onboarding.profile.name')}
        hint={t('onboarding.profile.nameHint')}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        maxLength={limits.MAX_NAME_LENGTH}
        returnKeyType="done"
      />
      <SkillLevelField control={control} />
      <RegionField control={control} />
      <MainCropsField control={control} />
    </>
  );
}
