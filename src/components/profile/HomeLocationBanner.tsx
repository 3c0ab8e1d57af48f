import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import type { HomeLocationError } from './useHomeLocation';
import { Banner } from '../Banner';

type Props = { error: HomeLocationError };

export function HomeLocationBanner({ error: { message, isDenied } }: Props): ReactNode {
  const { t } = useTranslation();
  const settingsAction = { label: t('common.openSettings'), onPress: () => Linking.openSettings() };
  return (
    <Banner
      tone="warning"
      icon="alert-circle-outline"
      message={message}
      action={isDenied ? settingsAction : undefined}
    />
  );
}
