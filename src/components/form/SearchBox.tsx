import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { limits } from '../../domain/limits.generated';
import { spacing } from '../../theme/tokens';
import { IconButton } from '../IconButton';
import { TextBox } from './TextBox';

type Props = {
  label: string;
  value: string;
  onChange: (query: string) => void;
  autoFocus?: boolean;
};

export function SearchBox({ label, value, onChange, autoFocus }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <TextBox
      role="searchbox"
      aria-label={label}
      placeholder={label}
      icon="search"
      value={value}
      onChangeText={onChange}
      autoFocus={autoFocus}
      autoCorrect={false}
      maxLength={limits.MAX_NAME_LENGTH}
      returnKeyType="search"
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            color="muted"
            label={t('common.clearSearch')}
            onPress={() => onChange('')}
            style={styles.clearButton}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  clearButton: { marginRight: -spacing.sm },
});
