import { useNavigation } from '@react-navigation/native';
import { useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { RowSwipe } from './useRowSwipe';
import type { Glyph } from '../../components/Icon';
import type { Activity } from '../../domain/records';
import { useRecordCommands } from '../../hooks/useRecordCommands';

/** Both a swipe action and an accessibility action. */
export type RowAction = {
  name: 'edit' | 'delete';
  label: string;
  icon: Glyph;
  fill: 'primaryFill' | 'errorFill';
  onSelect(activity: Activity): void;
};

export type RowCommands = {
  actions: RowAction[];
  openActivity(activity: Activity): void;
  closeOtherRow(row: RowSwipe): void;
};

/** One object serves all the rows of a list, so that no row needs these hooks. */
export function useRowCommands(): RowCommands {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { deleteWithUndo } = useRecordCommands();
  const openRowRef = useRef<RowSwipe>(null);

  return useMemo(
    (): RowCommands => ({
      actions: [
        {
          name: 'edit',
          label: t('common.edit'),
          icon: 'create-outline',
          fill: 'primaryFill',
          onSelect: ({ id }) => navigation.navigate('ActivityForm', { recordId: id }),
        },
        {
          name: 'delete',
          label: t('common.delete'),
          icon: 'trash-outline',
          fill: 'errorFill',
          onSelect: (record) =>
            void deleteWithUndo({ kind: 'activity', record }, t('logbook.deleted')),
        },
      ],
      openActivity: ({ id }) => navigation.navigate('ActivityDetail', { activityId: id }),
      closeOtherRow(row) {
        if (openRowRef.current !== row) openRowRef.current?.closeRow();
        openRowRef.current = row;
      },
    }),
    [t, navigation, deleteWithUndo],
  );
}
