import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AnalyticsResponse } from '../../../api/generated';
import { Section } from '../../../components/Section';
import { CropHero } from '../crop/CropHero';
import type { AnalyticsFilter } from '../queries';
import { CropChips } from './CropChips';
import { SelectedCropInsights } from './SelectedCropInsights';

type Props = {
  report: AnalyticsResponse;
  filter: AnalyticsFilter;
  /** The largest harvest is shown when this crop is not in the report. */
  selectedCrop?: string;
  onSelectCrop: (crop: string) => void;
};

export function CropSection({ report, filter, selectedCrop, onSelectCrop }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const figures = report.crops.find((item) => item.crop === selectedCrop) ?? report.crops[0];
  if (!figures) return null;

  const { crop } = figures;
  const recommendations = report.recommendations.filter(
    (item) => 'crop' in item && item.crop === crop,
  );
  const openCrop = (): void => navigation.navigate('CropAnalytics', { crop, ...filter });

  return (
    <Section
      title={t('analytics.crop.sectionTitle')}
      action={{ label: t('analytics.crop.allFigures'), onPress: openCrop }}
    >
      <CropChips crops={report.crops} selectedCrop={crop} onSelect={onSelectCrop} />
      <CropHero figures={figures} hint={t('analytics.crop.allFigures')} onPress={openCrop} />
      <SelectedCropInsights crop={crop} filter={filter} recommendations={recommendations} />
    </Section>
  );
}
