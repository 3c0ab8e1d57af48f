import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { TabHeader } from '../../components/TabHeader';

type Props = {
  hasActivities: boolean;
  hasMatches: boolean;
  isSearchOpen: boolean;
  onExport: () => void;
  onToggleSearch: () => void;
};

export const LogbookHeader = memo(function LogbookHeader({
  hasActivities,
  hasMatches,
  isSearchOpen,
  onExport,
  onToggleSearch,
}: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <TabHeader
      title={t('common.tabs.Logbook')}
      actions={
        hasActivities && (
          <>
            <IconButton
              icon="share-outline"
              label={t('imports.export.activities.title')}
              disabled={!hasMatches}
              onPress={onExport}
            />
            <IconButton
              icon={isSearchOpen ? 'close' : 'search-outline'}
              label={t(isSearchOpen ? 'logbook.closeSearch' : 'common.search')}
              onPress={onToggleSearch}
            />
          </>
        )
      }
    />
  );
});
