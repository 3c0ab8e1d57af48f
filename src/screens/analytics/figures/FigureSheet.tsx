import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { listCalculationLines } from './calculationLines';
import { listCalculationNotes } from './calculationNotes';
import { CalculationSheet } from './CalculationSheet';
import type { FigureName } from './figureFormats';
import { findMissingReason } from './findMissingReason';
import { useFigureAction } from './useFigureAction';
import { useFigureFormats } from './useFigureFormats';
import { getFigures, type Report } from '../report';

type Props = {
  name: FigureName;
  report: Report;
  /** The plot to which `report` is filtered. */
  plotId?: string;
  onClose: () => void;
};

export function FigureSheet({ name, report, plotId, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const formats = useFigureFormats();
  const figures = getFigures(report);
  const context = { t, formats, report, figures };
  const reason = findMissingReason(name, figures);
  const action = useFigureAction(name, report, plotId);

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
      action={action}
      onClose={onClose}
    />
  );
}
