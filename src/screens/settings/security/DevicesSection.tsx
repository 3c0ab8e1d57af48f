import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { api } from '../../../api/generated';
import { AlertDialog } from '../../../components/AlertDialog';
import { Button } from '../../../components/Button';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { Section } from '../../../components/Section';
import { useShowToast } from '../../../hooks/useShowToast';
import { describeError } from '../../../i18n/describeError';

type Props = { otherSessionCount: number };

export function DevicesSection({ otherSessionCount }: Props): ReactNode {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const [signOutOtherDevices, { isLoading }] = api.useSignOutOtherDevicesMutation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const hasOtherSessions = otherSessionCount > 0;

  async function revokeSessions(): Promise<void> {
    const { error } = await signOutOtherDevices();
    if (error) showToast({ kind: 'error', message: describeError(t, error) });
    else showToast({ message: t('account.devices.signedOut') });
  }

  return (
    <Section title={t('account.devices.title')}>
      <RowGroup>
        <ListRow
          leading={<IconTile icon="phone-portrait-outline" tone="primary" />}
          title={t('account.devices.current')}
          subtitle={t(`account.devices.${hasOtherSessions ? 'active' : 'only'}`)}
        />
        {hasOtherSessions && (
          <ListRow
            leading={<IconTile icon="tablet-portrait-outline" tone="fertilizing" />}
            title={t('account.devices.otherCount', { count: otherSessionCount })}
            subtitle={t('account.devices.otherDescription')}
          />
        )}
      </RowGroup>
      {hasOtherSessions && (
        <Button
          variant="secondary"
          icon="log-out-outline"
          label={t('account.devices.signOut')}
          isLoading={isLoading}
          onPress={() => setIsDialogOpen(true)}
        />
      )}
      {isDialogOpen && (
        <AlertDialog
          icon="log-out-outline"
          title={t('account.devices.confirmTitle')}
          message={t('account.devices.confirmMessage')}
          confirmLabel={t('account.devices.confirm')}
          onConfirm={revokeSessions}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </Section>
  );
}
