import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NotSavedCard } from './NotSavedCard';
import BasketImage from '../../../assets/illustrations/basket.svg';
import { AlertDialog } from '../../components/AlertDialog';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { StateMessage } from '../../components/StateMessage';
import { ToastSlot } from '../../components/ToastSlot';
import { useContentPadding } from '../../hooks/useContentPadding';
import { useShowToast } from '../../hooks/useShowToast';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectRejectedMutations } from '../../store/queueSlice';
import type { AppThunk } from '../../store/types';
import { requeueRejectedMutations } from '../../sync/recordCommands';
import { removeMutation } from '../../sync/updateQueue';
import { spacing } from '../../theme/tokens';

export function NotSavedScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const padding = useContentPadding();
  const mutations = useAppSelector(selectRejectedMutations);
  const [discardedId, setDiscardedId] = useState<number>();

  function runCommand(command: AppThunk<Promise<void>>): void {
    dispatch(command).catch(() =>
      showToast({ kind: 'error', message: t('common.sync.storageFailed') }),
    );
  }

  return (
    <Screen>
      <StackHeader title={t('logbook.notSaved.title')} />
      <FlashList
        data={mutations}
        keyExtractor={({ id }) => String(id)}
        renderItem={({ item }) => (
          <NotSavedCard mutation={item} onDiscard={() => setDiscardedId(item.id)} />
        )}
        ListHeaderComponent={
          mutations.length > 0 ? (
            <View style={styles.header}>
              <AppText color="secondary">{t('logbook.notSaved.introduction')}</AppText>
              {mutations.length > 1 && (
                <Button
                  variant="secondary"
                  icon="refresh"
                  label={t('logbook.notSaved.sendAll')}
                  onPress={() => runCommand(requeueRejectedMutations())}
                />
              )}
            </View>
          ) : null
        }
        ListEmptyComponent={
          <StateMessage
            illustration={BasketImage}
            title={t('logbook.notSaved.emptyTitle')}
            message={t('logbook.notSaved.emptyMessage')}
          />
        }
        contentContainerStyle={padding}
      />
      <ToastSlot />
      {discardedId !== undefined && (
        <AlertDialog
          isDestructive
          icon="trash-outline"
          title={t('logbook.notSaved.discardTitle')}
          message={t('logbook.notSaved.discardMessage')}
          confirmLabel={t('logbook.notSaved.discard')}
          onConfirm={() => runCommand(removeMutation(discardedId))}
          onClose={() => setDiscardedId(undefined)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
});
