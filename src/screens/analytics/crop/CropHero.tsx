import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CropFigures, YieldChange } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { CropImage } from '../../../components/art/CropImage';
import { Icon } from '../../../components/Icon';
import { useSeasons } from '../../../components/plots/useSeasons';
import { Tag } from '../../../components/Tag';
import { TintedCard } from '../../../components/TintedCard';
import { Touchable } from '../../../components/Touchable';
import { radii, spacing } from '../../../theme/tokens';
import { FigureText } from '../figures/FigureText';
import { useFigureFormats } from '../figures/useFigureFormats';

type Props = {
  figures: CropFigures;
  yieldChange?: YieldChange | null;
  /** Tells screen readers what a press opens. */
  hint: string;
  onPress: () => void;
};

export function CropHero({ figures, yieldChange, hint, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatSeason } = useSeasons();
  const { formatAmount, formatArea, formatHarvest, formatPercent } = useFigureFormats();
  const { yieldKgPerM2, harvestKg, areaM2 } = figures;
  const changePercent = yieldChange?.differencePercent ?? 0;

  return (
    <Touchable accessibilityHint={hint} onPress={onPress}>
      <TintedCard tone="harvest" style={styles.hero}>
        <View>
          <CropImage cropId={figures.crop} size={68} />
        </View>
        <View style={styles.texts}>
          {yieldKgPerM2 === null || areaM2 === null ? (
            <>
              <AppText variant="heading">{t('analytics.missing.no_harvest.title')}</AppText>
              <AppText variant="caption" color="secondary">
                {t('analytics.missing.no_harvest.hint')}
              </AppText>
            </>
          ) : (
            <View>
              <FigureText text={formatAmount(yieldKgPerM2, 'kg/m²')} variant="display" />
              <AppText variant="caption" color="secondary">
                {t('analytics.crop.harvestOnArea', {
                  weight: formatHarvest(harvestKg),
                  area: formatArea(areaM2),
                })}
              </AppText>
            </View>
          )}
          {/* The yield of an unfinished season can still increase, so a decrease is hidden. */}
          {yieldChange &&
            (changePercent > 0 || (changePercent < 0 && yieldChange.latest.isFinished)) && (
              <Tag
                tone={changePercent > 0 ? 'success' : 'warning'}
                icon={changePercent > 0 ? 'trending-up' : 'trending-down'}
                label={t(`analytics.crop.${changePercent > 0 ? 'increase' : 'decrease'}`, {
                  percent: formatPercent(changePercent),
                  previous: formatSeason(yieldChange.previous.season),
                  latest: formatSeason(yieldChange.latest.season),
                })}
              />
            )}
        </View>
        <Icon name="chevron-forward" size={18} color="muted" />
      </TintedCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.hero,
  },
  texts: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
});
