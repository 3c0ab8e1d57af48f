import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getFigures, listCalculationLines, type Report } from './calculationLines';
import { listCalculationNotes } from './calculationNotes';
import { CalculationSheet } from './CalculationSheet';
import type { FigureName } from './figureFormats';
import { findMissingReason } from './findMissingReason';
import { useFigureFormats } from './useFigureFormats';
import type { LabeledAction } from '../../../components/TextButton';

type Props = { name: FigureName; report: Report; onClose: () => void };

export function FigureSheet({ name, report, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formats = useFigureFormats();
  const figures = getFigures(report);
  const context = { t, formats, report, figures };
  const reason = findMissingReason(name, figures);

  function findAction(): LabeledAction | undefined {
    if (!('crop' in report)) return undefined;
    const { crop, areaSeasons } = report;
    if (
      reason === 'approximate_area' ||
      (!reason && (name === 'yieldKgPerM2' || name === 'waterLPerM2'))
    ) {
      return {
        label: t('analytics.area.set'),
        onPress: () => navigation.navigate('CropArea', { crop, areaSeasons }),
      };
    }
    if (name !== 'savingsEur' && name !== 'waterSavedL') return undefined;
    return {
      label: t('analytics.baseline.set'),
      onPress: () => navigation.navigate('Baseline', { crop }),
    };
  }

  return (
    <CalculationSheet
      result={{
        label: t(`analytics.figures.${name}`, formats.units),
        value: reason
          ? t(`analytics.missing.${reason}.title`)
          : formats.formatFigure(name, figures[name]),
      }}
      formula={t(`analytics.formulas.${name}`)}
      lines={reason ? [] : listCalculationLines(name, context)}
      notes={reason ? [t(`analytics.missing.${reason}.hint`)] : listCalculationNotes(name, context)}
      action={findAction()}
      onClose={onClose}
    />
  );
}
