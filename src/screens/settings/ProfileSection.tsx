import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HomeLocationRow } from './HomeLocationRow';
import { ModerationRow } from './ModerationRow';
import { ProfileHeader } from './ProfileHeader';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { SettingIcon } from '../../components/SettingIcon';
import { useAppSelector } from '../../store/hooks';
import { selectUser } from '../../store/sessionSlice';

export function ProfileSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isModerator } = useAppSelector(selectUser);

  return (
    <RowGroup>
      <ProfileHeader />
      <ListRow
        leading={<SettingIcon icon="person-outline" tone="primary" />}
        title={t('settings.editProfile')}
        onPress={() => navigation.navigate('ProfileEditor')}
      />
      <HomeLocationRow />
      {isModerator && <ModerationRow />}
    </RowGroup>
  );
}
