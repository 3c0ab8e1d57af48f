import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Field } from '../../components/form/Field';
import { limits } from '../../domain/limits.generated';
import { createThemedStyles, useTheme } from '../../theme/ThemeContext';
import { radii, spacing } from '../../theme/tokens';

type Props = { value: string; errorKey?: string; onChange: (code: string) => void };

/** One text input lies over the cells, so that paste, autofill and screen readers work as usual. */
export function CodeInput({ value, errorKey, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const theme = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const label = t('onboarding.code.label');

  return (
    <Field
      label={label}
      hint={t('onboarding.code.hint', { minutes: limits.CODE_LIFETIME_MINUTES })}
      errorKey={errorKey}
    >
      <View>
        <View aria-hidden style={styles.cells}>
          {Array.from({ length: limits.CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.cell,
                errorKey !== undefined && styles.invalidCell,
                isFocused && index === value.length && styles.activeCell,
              ]}
            >
              <AppText variant="title">{value[index]}</AppText>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={label}
          autoFocus
          caretHidden
          inputMode="numeric"
          autoComplete="one-time-code"
          keyboardAppearance={theme.name}
          value={value}
          // maxLength would truncate a pasted code before its spaces are removed.
          onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, limits.CODE_LENGTH))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cells: { flexDirection: 'row', gap: spacing.sm },
  cell: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.card,
  },
  activeCell: { borderWidth: 2, borderColor: colors.primary },
  invalidCell: { borderColor: colors.error },
  // iOS sends no touches to a view whose opacity is below 0.01.
  input: { opacity: 0.02, color: colors.card },
}));
