import { min } from 'date-fns/min';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  buildPresetRange,
  DATE_PRESETS,
  setRangeBound,
  type DateBound,
  type DateRange,
} from '../../domain/dateRanges';
import { useClock } from '../../hooks/useClock';
import { useFormat } from '../../hooks/useFormat';
import { useServices } from '../../services/ServicesContext';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Chip } from '../Chip';
import { ChipRow } from '../ChipRow';
import { ListRow } from '../ListRow';
import { RowGroup } from '../RowGroup';
import { Sheet } from '../Sheet';

type Props = { range: DateRange; onSelect: (range: DateRange) => void; onClose: () => void };

const BOUNDS: DateBound[] = ['startDate', 'endDate'];

export function DateRangeSheet({ range, onSelect, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { DateTimeDialog } = useServices();
  const [now] = useState(useClock());
  const [draft, setDraft] = useState(range);
  const [editedBound, setEditedBound] = useState<DateBound>();

  function applyDraft(): void {
    onClose();
    onSelect(draft);
  }

  return (
    <Sheet
      title={t('logbook.filters.dates')}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button label={t('common.clear')} variant="secondary" onPress={() => setDraft({})} />
          <Button label={t('common.apply')} onPress={applyDraft} />
        </ButtonRow>
      }
    >
      <ChipRow wrap>
        {DATE_PRESETS.map((preset) => (
          <Chip
            key={preset}
            role="radio"
            label={t(`logbook.dates.presets.${preset}`)}
            isSelected={draft.preset === preset}
            onPress={() => setDraft(buildPresetRange(preset, now))}
          />
        ))}
      </ChipRow>
      <RowGroup>
        {BOUNDS.map((bound) => (
          <ListRow
            key={bound}
            icon="calendar-outline"
            title={t(`logbook.dates.${bound}`)}
            value={draft[bound] ? formatDate(draft[bound]) : t('logbook.dates.anyDate')}
            onPress={() => setEditedBound(bound)}
          />
        ))}
      </RowGroup>
      {editedBound && (
        <DateTimeDialog
          title={t(`logbook.dates.${editedBound}`)}
          mode="date"
          value={min([draft[editedBound] ?? now, now])}
          maximumDate={now}
          onConfirm={(date) => setDraft(setRangeBound(draft, editedBound, date))}
          onClose={() => setEditedBound(undefined)}
        />
      )}
    </Sheet>
  );
}
