import { useNavigation } from '@react-navigation/native';
import compact from 'lodash/compact';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlotCommands } from './usePlotCommands';
import { AlertDialog } from '../../components/AlertDialog';
import { IconButton } from '../../components/IconButton';
import { MenuSheet, type MenuItem } from '../../components/MenuSheet';
import type { Plot } from '../../domain/records';
import { useRecordCommands } from '../../hooks/useRecordCommands';
import { useShowToast } from '../../hooks/useShowToast';
import { useAppSelector } from '../../store/hooks';
import { selectDefaultPlot } from '../../store/recordSelectors';

type Props = { plot: Plot; activityCount: number };

export function PlotMenu({ plot, activityCount }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const { deleteWithUndo } = useRecordCommands();
  const { makeDefault, archivePlot, restorePlot } = usePlotCommands();
  const isDefault = useAppSelector(selectDefaultPlot)?.id === plot.id;
  const [overlay, setOverlay] = useState<'menu' | 'archiveDialog' | null>(null);

  function requestDelete(): void {
    if (activityCount === 0) {
      navigation.goBack();
      void deleteWithUndo({ kind: 'plot', record: plot }, t('plots.toasts.deleted'));
    } else if (plot.archived) {
      showToast({ kind: 'notice', message: t('plots.toasts.cannotDelete') });
    } else {
      setOverlay('archiveDialog');
    }
  }

  const canBecomeDefault = !isDefault && !plot.archived;
  const items = compact<MenuItem>([
    canBecomeDefault && {
      icon: 'star-outline',
      label: t('plots.menu.makeDefault'),
      onPress: () => makeDefault(plot),
    },
    plot.archived
      ? {
          icon: 'arrow-undo-outline',
          label: t('plots.menu.restore'),
          onPress: () => restorePlot(plot),
        }
      : {
          icon: 'archive-outline',
          label: t('plots.menu.archive'),
          onPress: () => archivePlot(plot),
        },
    {
      icon: 'trash-outline',
      label: t('common.delete'),
      isDestructive: true,
      onPress: requestDelete,
    },
  ]);

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('plots.menu.open')}
        onPress={() => setOverlay('menu')}
      />
      {overlay === 'menu' && (
        <MenuSheet title={plot.name} items={items} onClose={() => setOverlay(null)} />
      )}
      {overlay === 'archiveDialog' && (
        <AlertDialog
          icon="archive-outline"
          title={t('plots.menu.archiveInsteadTitle')}
          message={t('plots.menu.archiveInsteadMessage', { count: activityCount })}
          confirmLabel={t('plots.menu.archive')}
          onConfirm={() => archivePlot(plot)}
          onClose={() => setOverlay(null)}
        />
      )}
    </>
  );
}
