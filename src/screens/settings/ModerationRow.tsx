import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingIcon } from './SettingIcon';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Tag } from '../../components/Tag';
import { useReportedCounts } from '../../hooks/useReportedCounts';

export function ModerationRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useReportedCounts().totalCount;

  return (
    <ListRow
      leading={<SettingIcon icon="flag-outline" tone="warning" />}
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
