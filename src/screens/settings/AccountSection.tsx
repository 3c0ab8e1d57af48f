import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSessionControls } from '../../auth/SessionContext';
import { AlertDialog } from '../../components/AlertDialog';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { SettingIcon } from '../../components/SettingIcon';
import { useAppSelector } from '../../store/hooks';
import { selectPendingCount } from '../../store/queueSlice';
import { selectUser } from '../../store/sessionSlice';

export function AccountSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { email, hasPassword } = useAppSelector(selectUser);
  const { signOut } = useSessionControls();
  const pendingCount = useAppSelector(selectPendingCount);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const hasPending = pendingCount > 0;

  return (
    <Section title={t('settings.account')}>
      <RowGroup>
        <ListRow
          leading={<SettingIcon icon="shield-checkmark-outline" tone="maintenance" />}
          title={t('account.security.title')}
          subtitle={email && !hasPassword ? t('account.security.noPassword') : undefined}
          onPress={() => navigation.navigate('Security')}
        />
        <ListRow
          leading={<SettingIcon icon="information-circle-outline" tone="primary" />}
          title={t('about.title')}
          onPress={() => navigation.navigate('About')}
        />
        <ListRow
          leading={<SettingIcon icon="log-out-outline" tone="error" />}
          title={t('settings.signOut.action')}
          titleColor="error"
          trailing={null}
          onPress={() => setIsDialogOpen(true)}
        />
      </RowGroup>
      {isDialogOpen && (
        <AlertDialog
          isDestructive={hasPending}
          icon={hasPending ? 'cloud-upload-outline' : 'log-out-outline'}
          title={t(`settings.signOut.${hasPending ? 'pendingTitle' : 'title'}`)}
          message={
            hasPending
              ? t('settings.signOut.pendingMessage', { count: pendingCount })
              : t('settings.signOut.message')
          }
          confirmLabel={t(`settings.signOut.${hasPending ? 'pendingAction' : 'action'}`)}
          onConfirm={signOut}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </Section>
  );
}
