import { useNavigation } from '@react-navigation/native';
import { useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';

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
  /** Closes the row that was swiped before the row of `closeRow`. */
  closeOtherRow(closeRow: () => void): void;
};

/** One object serves all the rows of a list, so that no row needs these hooks. */
export function useRowCommands(): RowCommands {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { deleteWithUndo } = useRecordCommands();
  const closeSwipedRowRef = useRef<() => void>(null);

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
      closeOtherRow(closeRow) {
        if (closeSwipedRowRef.current !== closeRow) closeSwipedRowRef.current?.();
        closeSwipedRowRef.current = closeRow;
      },
    }),
    [t, navigation, deleteWithUndo],
  );
}
