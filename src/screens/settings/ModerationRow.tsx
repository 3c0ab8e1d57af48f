import { useNavigation } from '@react-navigation/native';
import sum from 'lodash/sum';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { api } from '../../api/generated';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Tag } from '../../components/Tag';

export function ModerationRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: counts } = api.useCountReportedContentQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });
  const count = counts ? sum(Object.values(counts)) : 0;

  return (
    <ListRow
      icon="flag-outline"
      title={t('settings.moderation.title')}
      onPress={() => navigation.navigate('Moderation')}
      trailing={
        <>
          {count > 0 && <Tag tone="warning" label={t('settings.moderation.count', { count })} />}
          <Icon name="chevron-forward" size={18} color="muted" />
        </>
      }
    />
  );
}
