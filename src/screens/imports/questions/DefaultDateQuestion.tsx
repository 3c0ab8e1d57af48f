import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QuestionRow } from './QuestionRow';
import type { QuestionProps } from './types';
import { Chip } from '../../../components/Chip';
import { formatCalendarDate } from '../../../domain/calendarDates';
import { useNow } from '../../../hooks/useClock';
import { useFormat } from '../../../hooks/useFormat';
import { useServices } from '../../../services/ServicesContext';

export function DefaultDateQuestion({ question, answers, onAnswer }: QuestionProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { DateTimeDialog } = useServices();
  const now = useNow();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const date = answers.defaultDate ? parseISO(answers.defaultDate) : null;

  return (
    <QuestionRow title={t('imports.questions.titles.default_date')} question={question}>
      <Chip
        icon="calendar-outline"
        label={date ? formatDate(date) : t('imports.questions.chooseDate')}
        isSelected={date !== null}
        onPress={() => setIsDialogOpen(true)}
      />
      {date && <Chip label={t('common.clear')} onPress={() => onAnswer({ defaultDate: null })} />}
      {isDialogOpen && (
        <DateTimeDialog
          title={t('imports.fields.date')}
          mode="date"
          value={date ?? now}
          maximumDate={now}
          onConfirm={(value) => onAnswer({ defaultDate: formatCalendarDate(value) })}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </QuestionRow>
  );
}
