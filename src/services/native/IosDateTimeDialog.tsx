import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { useFormat } from '../../hooks/useFormat';
import { useTheme } from '../../theme/ThemeContext';
import type { DateTimeDialogProps } from '../types';

export function IosDateTimeDialog({
  title,
  value,
  onConfirm,
  onClose,
  ...pickerProps
}: DateTimeDialogProps): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const { locale } = useFormat();
  const [draft, setDraft] = useState(value);

  function confirmDraft(): void {
    onConfirm(draft);
    onClose();
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={confirmDraft} />}
    >
      <DateTimePicker
        {...pickerProps}
        value={draft}
        onValueChange={(_event, date) => setDraft(date)}
        display="inline"
        locale={locale}
        accentColor={theme.colors.primary}
        themeVariant={theme.name}
        style={styles.picker}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
