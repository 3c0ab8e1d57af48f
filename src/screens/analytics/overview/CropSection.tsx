import { useNavigation } from '@react-navigation/native';
import differenceWith from 'lodash/differenceWith';
import isEqual from 'lodash/isEqual';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AnalyticsResponse, CropFigures } from '../../../api/generated';
import { Section } from '../../../components/Section';
import { CropHero } from '../crop/CropHero';
import { useCropAnalytics, type AnalyticsFilter } from '../queries';
import { CropChips } from './CropChips';
import { RecommendationSection } from './RecommendationSection';
import { SelectedCropInsights } from './SelectedCropInsights';

type Props = {
  report: AnalyticsResponse;
  filter: AnalyticsFilter;
  figures: CropFigures;
  onSelectCrop: (crop: string) => void;
};

/** The selected crop, followed by the recommendations of `report` that it does not show. */
export function CropSection({ report, filter, figures, onSelectCrop }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { crop } = figures;
  const query = useCropAnalytics(crop, filter);
  // A crop's forecasts are a subset of those in `report`, which cover every plot.
  const cropRecommendations = (query.data?.recommendations ?? []).filter(
    ({ code }) => code !== 'rain_forecast' && code !== 'frost_forecast',
  );
  const openCrop = (): void => navigation.navigate('CropAnalytics', { crop, ...filter });

  return (
    <>
      <Section
        title={t('analytics.crop.sectionTitle')}
        action={{ label: t('analytics.crop.allFigures'), onPress: openCrop }}
      >
        <CropChips crops={report.crops} selectedCrop={crop} onSelect={onSelectCrop} />
        <CropHero figures={figures} hint={t('analytics.crop.allFigures')} onPress={openCrop} />
        <SelectedCropInsights query={query} recommendations={cropRecommendations} />
      </Section>
      <RecommendationSection
        recommendations={differenceWith(report.recommendations, cropRecommendations, isEqual)}
      />
    </>
  );
}
