import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import NotebookImage from '../../../../assets/illustrations/notebook.svg';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { ExportButton } from '../../../components/ExportButton';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { Screen } from '../../../components/Screen';
import { ScreenFooter } from '../../../components/ScreenFooter';
import { ScrollContent } from '../../../components/ScrollContent';
import { StackHeader } from '../../../components/StackHeader';
import { useFileExport } from '../../../hooks/useFileExport';
import { useToday } from '../../../hooks/useToday';
import { useAppSelector } from '../../../store/hooks';
import { selectMutations } from '../../../store/queueSlice';
import type { RootState } from '../../../store/types';
import { ScreenIntro } from '../ScreenIntro';

const CONTENTS = [
  { name: 'logbook', icon: 'book-outline', tone: 'sowing' },
  { name: 'photos', icon: 'images-outline', tone: 'harvest' },
  { name: 'community', icon: 'people-outline', tone: 'watering' },
] as const;

/** Counts the pending and the rejected records: the server has neither. */
function selectUnsyncedCount(state: RootState): number {
  return new Set(selectMutations(state).map(({ record }) => record.id)).size;
}

export function ExportAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const fileExport = useFileExport();
  const unsyncedCount = useAppSelector(selectUnsyncedCount);
  const fileName = `cropkin-${useToday()}.zip`;

  return (
    <Screen>
      <StackHeader title={t('account.export.title')} />
      <ScrollContent>
        <ScreenIntro
          image={
            <IconTile tone="primary" size={88} isRound>
              <NotebookImage width={52} height={52} />
            </IconTile>
          }
          title={t('account.export.heading')}
          description={t('account.export.description')}
        />
        {unsyncedCount > 0 && (
          <Banner
            tone="warning"
            icon="cloud-upload-outline"
            message={t('account.export.unsynced', { count: unsyncedCount })}
          />
        )}
        <RowGroup>
          {CONTENTS.map(({ name, ...tile }) => (
            <ListRow
              key={name}
              leading={<IconTile {...tile} />}
              {...t(`account.export.contents.${name}`, { returnObjects: true })}
            />
          ))}
        </RowGroup>
        <AppText variant="caption" color="muted">
          {t('account.export.note')}
        </AppText>
      </ScrollContent>
      <ScreenFooter>
        <ExportButton
          label={t('account.export.submit')}
          fileExport={fileExport}
          onPress={() =>
            fileExport.exportFile({ url: '/me/export', fileName, mimeType: 'application/zip' })
          }
        />
      </ScreenFooter>
    </Screen>
  );
}
