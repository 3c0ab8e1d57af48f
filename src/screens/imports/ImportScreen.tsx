import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatLimits } from './describeImportError';
import { ImportHistory } from './start/ImportHistory';
import { SampleFileCard } from './start/SampleFileCard';
import { useSpreadsheetPicker } from './useSpreadsheetPicker';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScreenFooter } from '../../components/ScreenFooter';
import { ScrollContent } from '../../components/ScrollContent';
import { StackHeader } from '../../components/StackHeader';
import { useFormat } from '../../hooks/useFormat';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { selectIsOffline } from '../../store/connectionSlice';
import { useAppSelector } from '../../store/hooks';

const TIPS = [
  { name: 'formats', icon: 'document-text-outline', tone: 'watering' },
  { name: 'columns', icon: 'grid-outline', tone: 'harvest' },
  { name: 'review', icon: 'eye-outline', tone: 'treatment' },
] as const;

export function ImportScreen(): ReactNode {
  const { t } = useTranslation();
  const limitTexts = formatLimits(useFormat());
  const pickSpreadsheet = useSpreadsheetPicker();
  const isOffline = useAppSelector(selectIsOffline);
  const historyQuery = usePagedQuery('listImports', {}, { tag: 'imports' });
  const refreshControl = useRefreshControl(historyQuery.refetch);

  return (
    <Screen>
      <StackHeader title={t('imports.start.title')} />
      <ScrollContent refreshControl={refreshControl}>
        {isOffline && (
          <Banner
            tone="warning"
            icon="cloud-offline-outline"
            message={t('imports.start.offline')}
          />
        )}
        <SampleFileCard />
        <RowGroup>
          {TIPS.map(({ name, icon, tone }) => (
            <ListRow
              key={name}
              leading={<IconTile icon={icon} tone={tone} />}
              title={t(`imports.start.tips.${name}.title`)}
              subtitle={t(`imports.start.tips.${name}.message`, limitTexts)}
            />
          ))}
        </RowGroup>
        <ImportHistory query={historyQuery} />
      </ScrollContent>
      <ScreenFooter>
        <Button
          icon="folder-open-outline"
          label={t('imports.start.chooseFile')}
          onPress={() => void pickSpreadsheet()}
        />
      </ScreenFooter>
    </Screen>
  );
}
