import { min } from 'date-fns/min';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { InlineError } from '../../../components/form/InlineError';
import { ListRow } from '../../../components/ListRow';
import { useClock, useNow } from '../../../hooks/useClock';
import { useFormat } from '../../../hooks/useFormat';
import { useServices } from '../../../services/ServicesContext';
import { spacing } from '../../../theme/tokens';
import type { FormControl } from '../useActivityForm';

type Props = { control: FormControl };

export function DateTimeRow({ control }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { DateTimeDialog } = useServices();
  const now = useNow();
  const getNow = useClock();
  const { field, fieldState } = useController({ control, name: 'at' });
  const [dialogOpenedAt, setDialogOpenedAt] = useState<Date>();
  const title = t('activityForm.dateTime');

  return (
    <View>
      <ListRow
        icon="calendar-outline"
        title={title}
        value={formatDateTime(field.value ? new Date(field.value) : now)}
        onPress={() => setDialogOpenedAt(getNow())}
      />
      {fieldState.error && (
        <View style={styles.error}>
          <InlineError errorKey={fieldState.error.message} />
        </View>
      )}
      {dialogOpenedAt && (
        <DateTimeDialog
          title={title}
          mode="datetime"
          value={min([field.value ?? dialogOpenedAt, dialogOpenedAt])}
          maximumDate={dialogOpenedAt}
          onConfirm={(date) => field.onChange(date.toISOString())}
          onClose={() => setDialogOpenedAt(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  error: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
