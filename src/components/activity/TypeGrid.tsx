import chunk from 'lodash/chunk';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActivityIcon } from './ActivityIcon';
import type { ActivityType } from '../../api/generated';
import { ACTIVITY_TYPES } from '../../domain/records';
import { createThemedStyles, useTheme } from '../../theme/ThemeContext';
import { radii, spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

type Props = { value: ActivityType | null; onChange: (type: ActivityType) => void };

const TYPE_ROWS = chunk(ACTIVITY_TYPES, 3);

export function TypeGrid({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { tones } = useTheme();
  const selectedStyle = value && {
    backgroundColor: tones[value].background,
    borderColor: tones[value].foreground,
    boxShadow: `inset 0 0 0 1px ${tones[value].foreground}`,
  };

  return (
    <View role="radiogroup" aria-label={t('activityForm.type')} style={styles.grid}>
      {TYPE_ROWS.map((types) => (
        <View key={types.join()} style={styles.row}>
          {types.map((type) => (
            <Touchable
              key={type}
              role="radio"
              aria-checked={type === value}
              onPress={() => onChange(type)}
              style={[styles.tile, type === value && selectedStyle]}
            >
              <ActivityIcon type={type} size={26} />
              <AppText
                variant="captionStrong"
                tone={type === value ? type : undefined}
                numberOfLines={1}
                adjustsFontSizeToFit
                align="center"
                style={styles.label}
              >
                {t(`common.activityTypes.${type}`)}
              </AppText>
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 68,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  // Wider than every label, so tiles are equal until large text makes one label need more.
  label: { minWidth: 84 },
}));
