import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { describeSavings } from './describeSavings';
import type { FigureName } from './figureFormats';
import { FigureRow } from './FigureRow';
import { useFigureFormats } from './useFigureFormats';
import type { Figures } from '../../../api/generated';
import { IconTile } from '../../../components/IconTile';
import { RowGroup } from '../../../components/RowGroup';
import { joinDetails } from '../../../domain/text';

type GainName = keyof typeof ROW_ICONS;

type Props = { names: GainName[]; figures: Figures; onExplain: (name: FigureName) => void };

const ROW_ICONS = {
  savingsEur: { icon: 'wallet-outline', tone: 'primary' },
  marginEur: { icon: 'trending-up', tone: 'treatment' },
  waterSavedL: { icon: 'water-outline', tone: 'watering' },
  co2SavedKg: { icon: 'earth-outline', tone: 'maintenance' },
} as const;

export function GainList({ names, figures, onExplain }: Props): ReactNode {
  const { t } = useTranslation();
  const formats = useFigureFormats();
  const captions = {
    savingsEur: describeSavings(t, formats, figures),
    marginEur: joinDetails([
      t('analytics.gains.margin'),
      figures.isRevenueEstimate && t('analytics.estimate'),
      !figures.hasCosts && t('analytics.savings.noCosts'),
    ]),
    waterSavedL: joinDetails([
      t((figures.waterSavedL ?? 0) < 0 ? 'analytics.gains.waterAbove' : 'analytics.gains.water'),
      figures.operands.water.isBaselineEstimate && t('analytics.estimate'),
    ]),
    co2SavedKg: t('analytics.gains.co2'),
  };

  return (
    <RowGroup>
      {names.map((name) => {
        const reason = figures.missingReasons[name];
        return (
          <FigureRow
            key={name}
            leading={<IconTile {...ROW_ICONS[name]} />}
            title={t(`analytics.figures.${name}`)}
            subtitle={reason ? t(`analytics.missing.${reason}.hint`) : captions[name]}
            accessibilityHint={t('analytics.calculation')}
            value={formats.formatFigure(name, figures[name])}
            isNegative={(figures[name] ?? 0) < 0}
            onPress={() => onExplain(name)}
          />
        );
      })}
    </RowGroup>
  );
}
