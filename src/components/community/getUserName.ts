import type { TFunction } from 'i18next';

import type { PublicUser } from '../../api/generated';

export function getUserName(t: TFunction, user: PublicUser): string {
  return user.isDeleted ? t('community.deletedUser') : user.displayName;
}
