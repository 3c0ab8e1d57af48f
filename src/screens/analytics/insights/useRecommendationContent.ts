import { useNavigation } from '@react-navigation/native';
import { parseISO } from 'date-fns/parseISO';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import type { SvgProps } from 'react-native-svg';

import BulbImage from '../../../../assets/illustrations/bulb.svg';
import DropletImage from '../../../../assets/illustrations/droplet.svg';
import SnowflakeImage from '../../../../assets/illustrations/snowflake.svg';
import RainImage from '../../../../assets/weather/rain.svg';
import type {
  AnalyticsResponse,
  CropWaterAboveBaseline,
  PlotWaterAboveBaseline,
} from '../../../api/generated';
import { joinDetails } from '../../../domain/text';
import { useCropCatalog } from '../../../hooks/useCropCatalog';
import { useFormat } from '../../../hooks/useFormat';
import { useWeatherFormat } from '../../../hooks/useWeatherFormat';
import type { ToneName } from '../../../theme/themes';
import { useFigureFormats } from '../figures/useFigureFormats';

export type Recommendation = AnalyticsResponse['recommendations'][number];

type Content = {
  illustration: FC<SvgProps>;
  tone: ToneName;
  title: string;
  subtitle: string;
  onPress: () => void;
};

/** Returns a function that gives the text of a recommendation and opens the screen to act on. */
export function useRecommendationContent(): (item: Recommendation) => Content {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getCropName } = useCropCatalog();
  const { formatDay } = useFormat();
  const { formatCropList, formatNameList, formatPrecipitation, formatTemperature } =
    useWeatherFormat();
  const { formatAmount, formatMoney, formatPercent, formatPrice, units } = useFigureFormats();

  function openLogbook(crop: string): void {
    navigation.navigate('Tabs', { screen: 'Logbook', params: { crop } }, { pop: true });
  }

  function describeWater(
    name: string,
    item: CropWaterAboveBaseline | PlotWaterAboveBaseline,
  ): Omit<Content, 'onPress'> {
    return {
      illustration: DropletImage,
      tone: 'warning',
      title: t('analytics.recommendations.waterTitle', { name }),
      subtitle: joinDetails([
        t('analytics.recommendations.water', {
          water: formatAmount(item.waterL, 'L'),
          baseline: formatAmount(item.baselineWaterL, 'L'),
        }),
        item.differencePercent !== null &&
          t('analytics.comparison.higher', { percent: formatPercent(item.differencePercent) }),
        item.isBaselineEstimate && t('analytics.estimate'),
      ]),
    };
  }

  return (item) => {
    switch (item.code) {
      case 'cost_above_peers':
        return {
          illustration: BulbImage,
          tone: 'warning',
          title: t('analytics.recommendations.costTitle', {
            label: item.largestCost.label || t('analytics.breakdowns.noLabel'),
          }),
          subtitle: t('analytics.recommendations.cost', {
            ...units,
            crop: getCropName(item.crop),
            amount: formatMoney(item.largestCost.costEur),
            total: formatMoney(item.costEur),
            value: formatPrice(item.costPerKgEur, 'kg'),
            median: formatPrice(item.medianCostPerKgEur, 'kg'),
          }),
          onPress: () => openLogbook(item.crop),
        };
      case 'crop_water_above_baseline':
        return {
          ...describeWater(getCropName(item.crop), item),
          onPress: () => openLogbook(item.crop),
        };
      case 'plot_water_above_baseline':
        return {
          ...describeWater(item.plotName, item),
          onPress: () => navigation.navigate('PlotDetail', { plotId: item.plotId }),
        };
      case 'rain_forecast':
        return {
          illustration: RainImage,
          tone: 'watering',
          title: t('analytics.recommendations.rainTitle'),
          subtitle: t('analytics.recommendations.rain', {
            day: formatDay(parseISO(item.date)),
            amount: formatPrecipitation(item.precipMm),
            plots: formatNameList(item.plotNames),
          }),
          onPress: () => navigation.navigate('Weather', { plotId: item.plotId }),
        };
      case 'frost_forecast':
        return {
          illustration: SnowflakeImage,
          tone: 'maintenance',
          title: t('analytics.recommendations.frostTitle'),
          subtitle: t('analytics.recommendations.frost', {
            day: formatDay(parseISO(item.date)),
            temperature: formatTemperature(item.minTempC),
            crops: formatCropList(item.crops),
            plots: formatNameList(item.plotNames),
          }),
          onPress: () => navigation.navigate('Weather', { plotId: item.plotId }),
        };
    }
  };
}
