import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FloatingButton } from '../FloatingButton';

type Props = { onOpen?: () => void };

export const AddActivityButton = memo(function AddActivityButton({ onOpen }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <FloatingButton
      label={t('logbook.addButton')}
      accessibilityLabel={t('logbook.addActivity')}
      onPress={() => {
        navigation.navigate('ActivityForm');
        onOpen?.();
      }}
    />
  );
});
