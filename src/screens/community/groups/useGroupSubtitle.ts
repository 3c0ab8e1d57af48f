import { useTranslation } from 'react-i18next';

import type { GroupResponse } from '../../../api/generated';
import { joinDetails } from '../../../domain/text';
import { useFormat } from '../../../hooks/useFormat';

/** "France · 12 members" */
export function useGroupSubtitle({ countryName, memberCount }: GroupResponse): string {
  const { t } = useTranslation();
  const number = useFormat().formatNumber(memberCount);
  return joinDetails([
    countryName,
    memberCount > 0
      ? t('community.groups.memberCount', { count: memberCount, number })
      : t('community.groups.noMembers'),
  ]);
}
