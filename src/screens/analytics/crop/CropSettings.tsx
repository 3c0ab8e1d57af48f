import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import ScalesImage from '../../../../assets/illustrations/scales.svg';
import type { CropAnalyticsResponse } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { joinDetails } from '../../../domain/text';
import { useFigureFormats } from '../figures/useFigureFormats';

type Props = { report: CropAnalyticsResponse };

/** The baseline and the area behind a crop's figures. Each row opens its editor. */
export function CropSettings({
  report: { crop, baseline, figures, areaByPlot, areaSeasons },
}: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAmount, formatArea, formatUnitPrice } = useFigureFormats();
  const costPerKgEur = baseline.conventionalCostPerKgEur;
  const waterLPerM2 =
    baseline.conventionalWaterLPerM2 ?? figures.operands.water.baselineWaterLPerM2;
  const markEstimate = (text: string, isEstimate: boolean): string =>
    isEstimate ? `${text} (${t('analytics.estimate')})` : text;
  const editLabel = (
    <AppText variant="label" color="primary">
      {t('common.edit')}
    </AppText>
  );

  return (
    <RowGroup>
      <ListRow
        leading={
          <IconTile>
            <ScalesImage width={28} height={28} />
          </IconTile>
        }
        title={t('analytics.baseline.title')}
        subtitle={joinDetails([
          costPerKgEur === null
            ? t('analytics.missing.no_baseline.title')
            : markEstimate(formatUnitPrice(costPerKgEur, 'kg'), baseline.isCostDefault),
          waterLPerM2 !== null &&
            markEstimate(formatAmount(waterLPerM2, 'L/m²'), baseline.isWaterDefault),
        ])}
        trailing={editLabel}
        onPress={() => navigation.navigate('Baseline', { crop })}
      />
      {figures.areaM2 !== null && (
        <ListRow
          leading={<IconTile icon="resize-outline" />}
          title={t('analytics.lines.area')}
          subtitle={joinDetails([
            formatArea(figures.areaM2),
            figures.isAreaApproximate && t('analytics.area.approximateTag'),
            ...areaByPlot.map((plot) => plot.isCounted && plot.plotName),
          ])}
          numberOfLines={2}
          trailing={editLabel}
          onPress={() => navigation.navigate('CropArea', { crop, areaSeasons })}
        />
      )}
    </RowGroup>
  );
}
