import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PostForm, type ComposerParams } from './PostForm';
import { LoadError } from '../../../components/LoadError';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import { SkeletonRows } from '../../../components/SkeletonRows';
import { StackHeader } from '../../../components/StackHeader';
import { useJoinedGroups } from '../groups/useJoinedGroups';

type Props = StaticScreenProps<ComposerParams | undefined>;

export function PostComposerScreen({ route }: Props): ReactNode {
  const { t } = useTranslation();
  const { data, error, refetch } = useJoinedGroups();
  const header = <StackHeader title={t('community.composer.title')} dismissAction="close" />;

  if (data) return <PostForm {...route.params} header={header} joinedGroups={data.items} />;
  return (
    <Screen>
      {header}
      <ScrollContent>
        {error ? <LoadError error={error} onRetry={refetch} /> : <SkeletonRows />}
      </ScrollContent>
    </Screen>
  );
}
