import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../src/components/Button';
import { Sheet } from '../../src/components/Sheet';
import type { DateTimeDialogProps } from '../../src/services/types';
import { useTheme } from '../../src/theme/ThemeContext';
import { radii, spacing } from '../../src/theme/tokens';

export function FakeDateTimeDialog(props: DateTimeDialogProps): ReactNode {
  const { title, mode, value, minimumDate, maximumDate, onConfirm, onClose } = props;
  const { t } = useTranslation();
  const { name: colorScheme, colors } = useTheme();
  const pattern = mode === 'date' ? 'yyyy-MM-dd' : "yyyy-MM-dd'T'HH:mm";
  const [text, setText] = useState(format(value, pattern));

  function confirmText(): void {
    onConfirm(parseISO(text));
    onClose();
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={t('common.done')} disabled={!text} onPress={confirmText} />}
    >
      <input
        aria-label={title}
        type={mode === 'date' ? 'date' : 'datetime-local'}
        value={text}
        min={minimumDate && format(minimumDate, pattern)}
        max={maximumDate && format(maximumDate, pattern)}
        onChange={(event) => setText(event.target.value)}
        style={{
          colorScheme,
          padding: spacing.lg,
          font: '18px Roboto, system-ui, sans-serif',
          color: colors.text,
          background: colors.card,
          border: `1px solid ${colors.fieldBorder}`,
          borderRadius: radii.field,
        }}
      />
    </Sheet>
  );
}
