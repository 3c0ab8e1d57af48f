import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import CloudImage from '../../../assets/illustrations/cloud.svg';
import type { MissingForecastReason } from '../../hooks/useForecast';
import { radii } from '../../theme/tokens';
import { IconButton } from '../IconButton';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';
import { RowGroup } from '../RowGroup';
import { Skeleton } from '../Skeleton';

type Props = { reason: MissingForecastReason; onRetry: () => void };

const HERO_HEIGHT = 184;

export function MissingForecastCard({ reason, onRetry }: Props): ReactNode {
  const { t } = useTranslation();

  if (reason === 'loading') {
    return (
      <View accessible role="progressbar" aria-label={t('weather.loading')}>
        <Skeleton height={HERO_HEIGHT} borderRadius={radii.hero} />
      </View>
    );
  }
  return (
    <RowGroup>
      <ListRow
        title={t(`weather.missing.${reason}.title`)}
        subtitle={t(`weather.missing.${reason}.message`)}
        leading={
          <IconTile tone="watering">
            <CloudImage width={28} height={28} />
          </IconTile>
        }
        trailing={
          reason === 'failed' && (
            <IconButton
              icon="refresh"
              color="primary"
              label={t('weather.reload')}
              onPress={onRetry}
            />
          )
        }
      />
    </RowGroup>
  );
}
