import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';

type Props = StaticScreenProps<{ activityId: string }>;

export function ActivityDetailScreen({ route }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen>
      <StackHeader
        title={t('logbook.detail.title')}
        actions={
          <IconButton
            icon="create-outline"
            label={t('common.edit')}
            onPress={() =>
              navigation.navigate('ActivityForm', { recordId: route.params.activityId })
            }
          />
        }
      />
    </Screen>
  );
}
