import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QuestionRow } from './QuestionRow';
import type { AnswerProps } from './types';
import type { ImportQuestion } from '../../../api/generated';
import { Chip } from '../../../components/Chip';
import { RowGroup } from '../../../components/RowGroup';
import { Section } from '../../../components/Section';

type Props = AnswerProps & { questions: ImportQuestion[] };

const FORMATS = [
  { kind: 'date_order', name: 'dateOrder', values: [null, 'day_first', 'month_first'] },
  { kind: 'decimal_separator', name: 'decimalSeparator', values: [null, 'comma', 'point'] },
] as const;

/** Overrides the formats that the server inferred without a question. */
export function FormatSection({ questions, answers, onAnswer }: Props): ReactNode {
  const { t } = useTranslation();
  const formats = FORMATS.filter(({ kind }) =>
    questions.every((question) => question.kind !== kind),
  );
  if (formats.length === 0) return null;

  return (
    <Section title={t('imports.formats.title')}>
      <RowGroup>
        {formats.map(({ name, values }) => (
          <QuestionRow key={name} title={t(`imports.formats.${name}`)}>
            {values.map((value) => (
              <Chip
                key={value ?? 'detected'}
                role="radio"
                label={t(`imports.formats.${value ?? 'detected'}`)}
                isSelected={value === (answers[name] ?? null)}
                onPress={() => onAnswer({ [name]: value })}
              />
            ))}
          </QuestionRow>
        ))}
      </RowGroup>
    </Section>
  );
}
