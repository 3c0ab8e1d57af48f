import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ActivitySheet } from './ActivitySheet';
import { Button } from '../../../components/Button';
import { ActivitySummary } from '../../../components/community/ActivitySummary';
import { Field } from '../../../components/form/Field';
import { buildActivityPreview } from '../../../domain/feed';
import type { PostFormValues } from '../../../domain/postForm';
import { useAppSelector } from '../../../store/hooks';
import { selectActivities, selectActivityById } from '../../../store/recordSelectors';

type Props = { control: Control<PostFormValues> };

export function LinkedActivityField({ control }: Props): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'activityId' });
  const hasActivities = useAppSelector((state) => selectActivities(state).length > 0);
  const activity = useAppSelector((state) => selectActivityById(state, field.value ?? ''));
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!hasActivities) return null;

  return (
    <Field
      label={t('community.composer.activity')}
      hint={activity && t('community.composer.activityDisclosure')}
      action={
        activity && {
          label: t('community.composer.unlinkActivity'),
          onPress: () => field.onChange(null),
        }
      }
    >
      {activity ? (
        <ActivitySummary activity={buildActivityPreview(activity)} showsNoteAndPhotos />
      ) : (
        <Button
          variant="secondary"
          icon="link-outline"
          label={t('community.composer.linkActivity')}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && (
        <ActivitySheet onSelect={field.onChange} onClose={() => setIsSheetOpen(false)} />
      )}
    </Field>
  );
}
