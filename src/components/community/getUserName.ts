import type { TFunction } from 'i18next';

import type { PublicUser } from '../../api/generated';

export function getUserName(t: TFunction, user: PublicUser): string {
  if (user.isDeleted) return t('community.deletedUser');
  // An API client can post before it has set a name.
  return user.displayName || t('community.unnamedUser');
}
