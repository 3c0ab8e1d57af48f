import { z } from 'zod/v3';

import { limits } from './limits.generated';

export type PostFormValues = {
  text: string;
  photoUrls: string[];
  activityId: string | null;
  groupIds: string[];
};

/** Counts code points without the outer spaces, as the server does. */
export function countCharacters(text: string): number {
  return [...text.trim()].length;
}

/** The output omits the groups that are not in `joinedGroupIds`. */
export function createPostSchema(
  joinedGroupIds: string[],
): z.ZodType<PostFormValues, z.ZodTypeDef, PostFormValues> {
  return z.object({
    text: z
      .string()
      .trim()
      .min(1, 'community.composer.textRequired')
      .refine((text) => countCharacters(text) <= limits.MAX_POST_LENGTH, 'validation.tooLong'),
    photoUrls: z.array(z.string()),
    activityId: z.string().nullable(),
    groupIds: z
      .array(z.string())
      .transform((groupIds) => groupIds.filter((groupId) => joinedGroupIds.includes(groupId)))
      .refine(({ length }) => length > 0, 'community.composer.groupRequired')
      .refine(({ length }) => length <= limits.MAX_POST_GROUPS, 'community.composer.tooManyGroups'),
  });
}
