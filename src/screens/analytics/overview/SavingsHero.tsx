import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import BasketImage from '../../../../assets/illustrations/basket.svg';
import type { Figures } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { PrimaryGradient } from '../../../components/PrimaryGradient';
import { Touchable } from '../../../components/Touchable';
import { radii, spacing } from '../../../theme/tokens';
import { describeSavings } from '../figures/describeSavings';
import { useFigureFormats } from '../figures/useFigureFormats';

type Props = { figures: Figures; onPress: () => void };

export function SavingsHero({ figures, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const formats = useFigureFormats();
  const reason = figures.missingReasons.savingsEur;

  return (
    <Touchable accessibilityHint={t('analytics.calculation')} onPress={onPress}>
      <PrimaryGradient style={styles.hero}>
        <View style={styles.row}>
          <View style={styles.texts}>
            <View style={styles.row}>
              <AppText variant="label" color="onFill">
                {t('analytics.figures.savingsEur')}
              </AppText>
              <Icon name="information-circle-outline" size={18} color="onFill" />
            </View>
            <AppText
              variant={reason ? 'title' : 'display'}
              color="onFill"
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {reason
                ? t(`analytics.missing.${reason}.title`)
                : formats.formatFigure('savingsEur', figures.savingsEur)}
            </AppText>
          </View>
          <BasketImage aria-hidden width={64} height={64} />
        </View>
        <AppText variant="caption" color="onFill">
          {describeSavings(t, formats, figures)}
        </AppText>
      </PrimaryGradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  hero: { gap: spacing.xs, padding: spacing.lg, borderRadius: radii.hero },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  texts: { flex: 1, gap: 2 },
});
