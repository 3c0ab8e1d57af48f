import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { SettingIcon } from '../../components/SettingIcon';
import { useReportedCounts } from '../../hooks/useReportedCounts';

export function ModerationRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useReportedCounts().totalCount;

  return (
    <ListRow
      leading={<SettingIcon icon="flag-outline" tone="warning" />}
      title={t('settings.moderation.title')}
      subtitle={count > 0 ? t('settings.moderation.count', { count }) : undefined}
      onPress={() => navigation.navigate('Moderation')}
      trailing={
        <>
          {count > 0 && <Icon name="ellipse" size={12} tone="error" />}
          <Icon name="chevron-forward" size={18} color="muted" />
        </>
      }
    />
  );
}
