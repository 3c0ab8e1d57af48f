import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PlotFormControl } from './usePlotForm';
import { AppText } from '../../components/AppText';
import { Field } from '../../components/form/Field';
import { PlotKindIcon } from '../../components/plots/PlotKindIcon';
import { Touchable } from '../../components/Touchable';
import { PLOT_KINDS } from '../../domain/plots';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radii, spacing } from '../../theme/tokens';

type Props = { control: PlotFormControl };

export function KindField({ control }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { value, onChange } = useController({ control, name: 'kind' }).field;
  const label = t('plots.editor.kind');

  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} style={styles.row}>
        {PLOT_KINDS.map((kind) => (
          <Touchable
            key={kind}
            role="radio"
            aria-checked={kind === value}
            onPress={() => onChange(kind)}
            style={[styles.tile, kind === value && styles.selectedTile]}
          >
            <PlotKindIcon kind={kind} size={26} />
            <AppText
              variant="captionStrong"
              color={kind === value ? 'primary' : 'text'}
              align="center"
            >
              {t(`common.plotKinds.${kind}`)}
            </AppText>
          </Touchable>
        ))}
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  selectedTile: {
    borderColor: colors.primary,
    backgroundColor: tones.primary.background,
    boxShadow: `inset 0 0 0 1px ${colors.primary}`,
  },
}));
