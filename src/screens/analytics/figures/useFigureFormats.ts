import { useTranslation } from 'react-i18next';

import { createFigureFormats, type FigureFormats } from './figureFormats';
import { useFormat } from '../../../hooks/useFormat';
import { useAppSelector } from '../../../store/hooks';
import { selectUnitSystem } from '../../../store/sessionSlice';

export function useFigureFormats(): FigureFormats {
  const { t } = useTranslation();
  return createFigureFormats(t, useFormat(), useAppSelector(selectUnitSystem));
}
