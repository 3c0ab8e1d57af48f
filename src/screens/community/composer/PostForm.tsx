import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import compact from 'lodash/compact';
import type { ReactNode } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CharacterCounter } from '../CharacterCounter';
import { GroupsField } from './GroupsField';
import { LinkedActivityField } from './LinkedActivityField';
import type { GroupSummary } from '../../../api/generated';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { SuspensionBanner } from '../../../components/community/SuspensionBanner';
import { FormScreen } from '../../../components/form/FormScreen';
import { TextField } from '../../../components/form/TextField';
import { useDiscardGuard } from '../../../components/form/useDiscardGuard';
import { useSingleSubmit } from '../../../components/form/useSingleSubmit';
import type { FormDraft } from '../../../components/photos/formDraft';
import { PhotoField } from '../../../components/photos/PhotoField';
import { usePhotoPicker } from '../../../components/photos/usePhotoPicker';
import { limits } from '../../../domain/limits.generated';
import { createPostSchema, type PostFormValues } from '../../../domain/postForm';
import { useClock } from '../../../hooks/useClock';
import { useIsSuspended } from '../../../hooks/useIsSuspended';
import { useRecordCommands } from '../../../hooks/useRecordCommands';
import { describeError } from '../../../i18n/describeError';
import { useAppSelector, useAppStore } from '../../../store/hooks';
import { selectRejectedMutations } from '../../../store/queueSlice';
import { selectActivityById } from '../../../store/recordSelectors';
import { selectUser } from '../../../store/sessionSlice';
import { spacing } from '../../../theme/tokens';

/** The group to select first, the "Not saved" entry to fix, or the form to restore. */
export type ComposerParams = {
  groupId?: string;
  fixedMutationId?: number;
  draft?: FormDraft<PostFormValues>;
};

type Props = ComposerParams & { header: ReactNode; joinedGroups: GroupSummary[] };

export function PostForm({
  groupId,
  fixedMutationId,
  draft,
  header,
  joinedGroups,
}: Props): ReactNode {
  const { t } = useTranslation();
  const getNow = useClock();
  const { saveChanges } = useRecordCommands();
  const isSuspended = useIsSuspended();
  const { regionCode } = useAppSelector(selectUser);
  const store = useAppStore();
  const rejected = useAppSelector(selectRejectedMutations).find(({ id }) => id === fixedMutationId);
  const rejectedPost = rejected?.kind === 'post' ? rejected.record : undefined;
  const defaultGroupId = groupId ?? joinedGroups.find(({ key }) => key === regionCode)?.id;

  const { control, formState, getValues, handleSubmit } = useForm<PostFormValues>({
    resolver: zodResolver(createPostSchema(joinedGroups.map(({ id }) => id))),
    defaultValues: draft?.values ?? {
      text: rejectedPost?.text ?? '',
      photoUrls: rejectedPost?.photoUrls ?? [],
      activityId: rejectedPost?.activityId ?? null,
      groupIds: rejectedPost?.groups.map(({ id }) => id) ?? compact([defaultGroupId]),
    },
  });
  const text = useWatch({ control, name: 'text' });
  const { field: photosField } = useController({ control, name: 'photoUrls' });
  const photoPicker = usePhotoPicker({ field: photosField, getValues, draft });
  const { discardDialog, closeForm } = useDiscardGuard(formState.isDirty || draft !== undefined);

  const queuePost = useSingleSubmit(
    async ({ groupIds, activityId, ...content }: PostFormValues) => {
      const record = {
        ...content,
        id: rejectedPost?.id ?? randomUUID(),
        createdAt: getNow().toISOString(),
        activityId: selectActivityById(store.getState(), activityId ?? '')?.id ?? null,
        groups: joinedGroups.filter(({ id }) => groupIds.includes(id)),
      };
      if (!(await saveChanges([{ kind: 'post', record }], fixedMutationId))) return false;
      photoPicker.commitPhotos();
      closeForm();
      return true;
    },
  );

  return (
    <FormScreen
      header={header}
      submitCount={formState.submitCount}
      footer={
        <Button
          label={t('community.composer.publish')}
          disabled={isSuspended || photoPicker.isImporting}
          onPress={() => void handleSubmit(queuePost)()}
        />
      }
    >
      {isSuspended && <SuspensionBanner />}
      {rejected && !isSuspended && (
        <Banner
          tone="warning"
          icon="alert-circle-outline"
          message={describeError(t, { code: rejected.rejectionCode }, 'invalid_input')}
        />
      )}
      <View style={styles.text}>
        <TextField
          multiline
          autoFocus={!draft && !rejected && !isSuspended}
          control={control}
          name="text"
          label={t('community.composer.text')}
          placeholder={t('community.composer.placeholder')}
        />
        <CharacterCounter text={text} limit={limits.MAX_POST_LENGTH} />
      </View>
      <PhotoField picker={photoPicker} />
      <GroupsField control={control} joinedGroups={joinedGroups} />
      <LinkedActivityField control={control} />
      <Banner tone="primary" icon="eye-outline" message={t('community.composer.disclosure')} />
      {discardDialog}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  text: { gap: spacing.xs, marginBottom: -spacing.sm },
});
