import { zodResolver } from '@hookform/resolvers/zod';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import isEqual from 'lodash/isEqual';
import omitBy from 'lodash/omitBy';
import { useState } from 'react';
import { useForm, type Control, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { api, type Region, type UserUpdate } from '../../api/generated';
import { limits } from '../../domain/limits.generated';
import { describeError } from '../../i18n/describeError';
import { useAppSelector } from '../../store/hooks';
import { selectUser } from '../../store/sessionSlice';

const SIRET_PATTERN = new RegExp(`^(\\d{${limits.SIRET_LENGTH}})?$`);

const profileSchema = z
  .object({
    displayName: z
      .string()
      .trim()
      .min(1, 'onboarding.profile.nameRequired')
      .max(limits.MAX_NAME_LENGTH, 'validation.tooLong'),
    skillLevel: z.enum(['amateur', 'pro']),
    region: z.custom<Region | null>(Boolean, 'onboarding.profile.regionRequired'),
    cropTypes: z.array(z.string()).max(limits.MAX_CROPS, 'onboarding.profile.tooManyCrops'),
    siret: z.string().transform((text) => text.replace(/\s/g, '')),
    isOrganic: z.boolean(),
  })
  .refine(({ skillLevel, siret }) => skillLevel !== 'pro' || SIRET_PATTERN.test(siret), {
    path: ['siret'],
    message: 'settings.business.invalidSiret',
  });

type ProfileValues = z.infer<typeof profileSchema>;

export type ProfileControl = Control<ProfileValues>;

type ProfileForm = {
  form: UseFormReturn<ProfileValues>;
  /** The user's text for the last failed save. */
  saveError?: string;
  /** Sends the changed fields only. Resolves to false when the request fails. */
  saveProfile(values: ProfileValues, otherFields?: UserUpdate): Promise<boolean>;
};

/** Leaves out the business fields for an amateur, whose form hides them. */
function convertToUserUpdate({ region, siret, isOrganic, ...fields }: ProfileValues): UserUpdate {
  return {
    ...fields,
    regionCode: region?.code,
    ...(fields.skillLevel === 'pro' && { siret: siret || null, isOrganic }),
  };
}

export function useProfileForm(): ProfileForm {
  const { t } = useTranslation();
  // Read once, so that an edit on another device cannot make untouched fields look changed.
  const [initialUser] = useState(useAppSelector(selectUser));
  const { displayName, skillLevel, region, cropTypes, siret, isOrganic } = initialUser;
  const [updateUser, { error }] = api.useUpdateCurrentUserMutation();
  const form = useForm<ProfileValues>({
    resolver: zodResolver(profileSchema),
    defaultValues: { displayName, skillLevel, region, cropTypes, siret: siret ?? '', isOrganic },
  });

  async function saveProfile(values: ProfileValues, otherFields?: UserUpdate): Promise<boolean> {
    const fields = { ...convertToUserUpdate(values), ...otherFields };
    const userUpdate: UserUpdate = omitBy(fields, (value, name) =>
      isEqual(value, initialUser[name as keyof UserUpdate]),
    );
    const result = await updateUser({ userUpdate });
    if (result.error) return false;

    void notificationAsync(NotificationFeedbackType.Success);
    return true;
  }

  return { form, saveError: error && describeError(t, error), saveProfile };
}
