import { useLocales } from 'expo-localization';
import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { useLanguage } from '../../hooks/useLanguage';
import { createThemedStyles, useTheme } from '../../theme/ThemeContext';
import { MAX_FONT_SCALE, radii, sizes, spacing, textVariants } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Icon, type Glyph } from '../Icon';

export type TextBoxProps = Omit<TextInputProps, 'style'> & {
  ref?: Ref<TextInput>;
  icon?: Glyph;
  /** A unit, shown after the value. */
  suffix?: string;
  trailing?: ReactNode;
  /** For the one figure that a form is about. */
  isLarge?: boolean;
};

type Props = TextBoxProps & { 'aria-label': string; isInvalid?: boolean };

/** A bordered text input without a visible label. Forms use TextField. */
export function TextBox({
  icon,
  suffix,
  trailing,
  isLarge = false,
  isInvalid = false,
  onChangeText,
  onFocus,
  onBlur,
  ...inputProps
}: Props): ReactNode {
  const styles = useStyles();
  const theme = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const language = useLanguage();
  const [{ decimalSeparator }] = useLocales();
  // The iOS decimal keypad has only the separator of the device's region. In English, parseNumber
  // would read that comma in `1,250` as a thousands separator.
  const isCommaDecimal =
    inputProps.inputMode === 'decimal' && language === 'en' && decimalSeparator === ',';

  return (
    <View style={[styles.box, isFocused && styles.focused, isInvalid && styles.invalid]}>
      {icon && <Icon name={icon} color="muted" />}
      <TextInput
        placeholderTextColor={theme.colors.muted}
        cursorColor={theme.colors.primary}
        keyboardAppearance={theme.name}
        maxFontSizeMultiplier={isLarge ? 1 : MAX_FONT_SCALE}
        {...inputProps}
        onChangeText={(text) =>
          onChangeText?.(isCommaDecimal && !text.includes('.') ? text.replaceAll(',', '.') : text)
        }
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          isLarge && styles.large,
          isLarge && !inputProps.value && styles.largePlaceholder,
          inputProps.multiline && styles.multiline,
        ]}
      />
      {suffix ? <AppText color="muted">{suffix}</AppText> : null}
      {trailing}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.primary, boxShadow: `inset 0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.error, boxShadow: `inset 0 0 0 1px ${colors.error}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 4,
    paddingVertical: spacing.sm,
    fontSize: textVariants.body.fontSize,
    color: colors.text,
    // The box draws the focus indicator.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  large: { minHeight: 68, fontSize: 34, fontWeight: '700' },
  // In bold, a placeholder of 0 would look like an entered value.
  largePlaceholder: { fontWeight: '400' },
  multiline: { minHeight: 104, paddingVertical: spacing.md, textAlignVertical: 'top' },
}));
