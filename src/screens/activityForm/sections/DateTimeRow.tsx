import { min } from 'date-fns/min';
import { memo, useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { InlineError } from '../../../components/form/InlineError';
import { RowDetails } from '../../../components/form/RowDetails';
import { ListRow } from '../../../components/ListRow';
import { useClock, useNow } from '../../../hooks/useClock';
import { useFormat } from '../../../hooks/useFormat';
import { useServices } from '../../../services/ServicesContext';
import type { FormControl } from '../useActivityForm';

type Props = { control: FormControl };

export const DateTimeRow = memo(function DateTimeRow({ control }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { DateTimeDialog } = useServices();
  const now = useNow();
  const getNow = useClock();
  const { field, fieldState } = useController({ control, name: 'at' });
  const [dialogOpenedAt, setDialogOpenedAt] = useState<Date>();
  const title = t('activityForm.dateTime');

  return (
    <>
      <ListRow
        icon="calendar-outline"
        title={title}
        value={formatDateTime(field.value ? new Date(field.value) : now)}
        onPress={() => setDialogOpenedAt(getNow())}
      />
      {fieldState.error && (
        <RowDetails scrollsIntoView={false}>
          <InlineError errorKey={fieldState.error.message} />
        </RowDetails>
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
    </>
  );
});
