import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { FigureName } from './figureFormats';
import { findMissingReason } from './findMissingReason';
import type { LabeledAction } from '../../../components/TextButton';
import { getFigures, type Report } from '../report';

/** Returns the action that supplies a missing figure, or else corrects its area or baseline. */
export function useFigureAction(
  name: FigureName,
  report: Report,
  plotId?: string,
): LabeledAction | undefined {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reason = findMissingReason(name, getFigures(report));
  const crop = 'crop' in report ? report.crop : undefined;

  function buildLogAction(type: 'harvest' | 'watering'): LabeledAction {
    return {
      label: t(`analytics.actions.${type}`),
      onPress: () => navigation.navigate('ActivityForm', { prefill: { type, crop, plotId } }),
    };
  }

  switch (reason) {
    case 'no_harvest':
      return buildLogAction('harvest');
    case 'no_watering_in_liters':
      return buildLogAction('watering');
    case 'no_costs':
    case 'no_price':
    case 'no_input_quantity':
    case 'no_labor':
      return {
        label: t('analytics.actions.openLogbook'),
        onPress: () =>
          navigation.navigate(
            'Tabs',
            { screen: 'Logbook', params: { crop, plotId } },
            { pop: true },
          ),
      };
  }

  if (!('crop' in report)) return undefined;
  const isPerArea = name === 'yieldKgPerM2' || name === 'waterLPerM2';
  if (reason === 'approximate_area' || (isPerArea && !reason)) {
    return {
      label: t('analytics.area.set'),
      onPress: () =>
        navigation.navigate('CropArea', { crop: report.crop, areaSeasons: report.areaSeasons }),
    };
  }
  if (name !== 'savingsEur' && name !== 'waterSavedL') return undefined;
  return {
    label: t('analytics.baseline.set'),
    onPress: () => navigation.navigate('Baseline', { crop: report.crop }),
  };
}
