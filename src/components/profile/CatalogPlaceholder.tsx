import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { sizes } from '../../theme/tokens';
import { Banner } from '../Banner';
import { Skeleton } from '../Skeleton';

type Props = { catalog: 'regions' | 'crops'; isError: boolean; onRetry: () => void };

/** The loading or error state of a field whose options come from the server. */
export function CatalogPlaceholder({ catalog, isError, onRetry }: Props): ReactNode {
  const { t } = useTranslation();
  return isError ? (
    <Banner
      tone="warning"
      icon="cloud-offline-outline"
      message={t(`onboarding.profile.loadFailed.${catalog}`)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  ) : (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <Skeleton height={sizes.control} />
    </View>
  );
}
