import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ProfileControl } from './useProfileForm';
import BasketImage from '../../../assets/illustrations/basket.svg';
import SeedlingImage from '../../../assets/illustrations/seedling.svg';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radii, spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Field } from '../form/Field';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

type Props = { control: ProfileControl };

const OPTIONS = [
  { level: 'amateur', Image: SeedlingImage },
  { level: 'pro', Image: BasketImage },
] as const;

export function SkillLevelField({ control }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { value, onChange } = useController({ control, name: 'skillLevel' }).field;
  const label = t('onboarding.profile.skillLevel');

  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} style={styles.cards}>
        {OPTIONS.map(({ level, Image }) => {
          const isSelected = level === value;
          return (
            <Touchable
              key={level}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(level)}
              style={[styles.card, isSelected && styles.selectedCard]}
            >
              <View aria-hidden style={styles.imageRow}>
                <Image width={32} height={32} />
                <Icon
                  name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                  size={24}
                  color={isSelected ? 'primary' : 'fieldBorder'}
                />
              </View>
              {/* At a larger scale, the longest label breaks mid-word on a 360 pt screen. */}
              <AppText variant="bodyStrong" maxFontSizeMultiplier={1.25}>
                {t(`common.skillLevels.${level}`)}
              </AppText>
              <AppText variant="caption" color="secondary">
                {t(`onboarding.profile.skillDescriptions.${level}`)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  cards: { flexDirection: 'row', gap: spacing.sm },
  card: {
    flex: 1,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.chipBorder,
    backgroundColor: colors.card,
  },
  selectedCard: { borderColor: colors.primary, backgroundColor: tones.primary.background },
  imageRow: { flexDirection: 'row', justifyContent: 'space-between', marginBottom: spacing.xs },
}));
