import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FloatingButton } from '../../../components/FloatingButton';

type Props = { groupId?: string };

export function NewPostButton({ groupId }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <FloatingButton
      label={t('community.composer.button')}
      accessibilityLabel={t('community.composer.title')}
      onPress={() => navigation.navigate('PostComposer', { groupId })}
    />
  );
}
