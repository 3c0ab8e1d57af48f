import { useNavigation, usePreventRemove } from '@react-navigation/native';
import noop from 'lodash/noop';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import WarningImage from '../../../../assets/illustrations/warning.svg';
import type { ApiError } from '../../../api/apiClient';
import { useSessionControls } from '../../../auth/SessionContext';
import { AlertDialog } from '../../../components/AlertDialog';
import { Button } from '../../../components/Button';
import { SubmitError } from '../../../components/form/SubmitError';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { Screen } from '../../../components/Screen';
import { ScreenFooter } from '../../../components/ScreenFooter';
import { ScrollContent } from '../../../components/ScrollContent';
import { StackHeader } from '../../../components/StackHeader';
import { describeError } from '../../../i18n/describeError';
import { useAppSelector } from '../../../store/hooks';
import { selectUser } from '../../../store/sessionSlice';
import { ScreenIntro } from '../ScreenIntro';

const EFFECTS = [
  { name: 'access', icon: 'log-out-outline', tone: 'fertilizing' },
  { name: 'community', icon: 'people-outline', tone: 'watering' },
  { name: 'purge', icon: 'trash-outline', tone: 'error' },
] as const;

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { deleteAccount } = useSessionControls();
  const { email, displayName } = useAppSelector(selectUser);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const [isDeleting, setIsDeleting] = useState(false);
  const [error, setError] = useState<ApiError>();

  // The request cannot be withdrawn, and its failure must be seen.
  usePreventRemove(isDeleting, noop);

  async function requestDeletion(): Promise<void> {
    setError(undefined);
    setIsDeleting(true);
    setError(await deleteAccount());
    setIsDeleting(false);
  }

  return (
    <Screen>
      <StackHeader title={t('account.deletion.title')} />
      <ScrollContent>
        <ScreenIntro
          image={
            <IconTile tone="warning" size={88} isRound>
              <WarningImage width={48} height={48} />
            </IconTile>
          }
          title={t('account.deletion.heading')}
          description={t('account.deletion.description', { account: email ?? displayName })}
        />
        <RowGroup>
          {EFFECTS.map(({ name, ...tile }) => (
            <ListRow
              key={name}
              leading={<IconTile {...tile} />}
              {...t(`account.deletion.effects.${name}`, { returnObjects: true })}
            />
          ))}
        </RowGroup>
      </ScrollContent>
      <ScreenFooter>
        <SubmitError message={error && describeError(t, error)} />
        <Button
          variant="secondary"
          icon="download-outline"
          label={t('account.deletion.exportFirst')}
          disabled={isDeleting}
          onPress={() => navigation.navigate('ExportAccount')}
        />
        <Button
          variant="danger"
          label={t('account.deletion.submit')}
          isLoading={isDeleting}
          onPress={() => setIsDialogOpen(true)}
        />
      </ScreenFooter>
      {isDialogOpen && (
        <AlertDialog
          isDestructive
          icon="trash-outline"
          title={t('account.deletion.confirmTitle')}
          message={t('account.deletion.confirmMessage')}
          confirmLabel={t('account.deletion.confirm')}
          cancelLabel={t('account.deletion.cancel')}
          onConfirm={requestDeletion}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </Screen>
  );
}
