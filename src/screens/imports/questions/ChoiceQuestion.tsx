import range from 'lodash/range';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionChips } from './OptionChips';
import { QuestionRow } from './QuestionRow';
import type { QuestionProps } from './types';
import type { ImportUnit } from '../../../api/generated';
import type { ImportAnswers } from '../../../domain/importAnswers';
import { limits } from '../../../domain/limits.generated';
import { useNow } from '../../../hooks/useClock';
import { imports } from '../../../i18n/en/imports';

const ANSWER_NAMES = {
  date_order: 'dateOrder',
  decimal_separator: 'decimalSeparator',
  split_number: 'splitNumber',
  labor_unit: 'laborUnit',
  default_year: 'defaultYear',
  default_unit: 'defaultUnit',
} as const;

type ChoiceKind = keyof typeof ANSWER_NAMES;
type OptionsByKind = {
  [Kind in ChoiceKind]: { value: ImportAnswers[(typeof ANSWER_NAMES)[Kind]]; label: string }[];
};

type Props = QuestionProps & { kind: ChoiceKind };

const DATE_ORDERS = ['day_first', 'month_first'] as const;
const DECIMAL_SEPARATORS = ['comma', 'point'] as const;
const SPLIT_NUMBER_READINGS = ['one_number', 'two_cells'] as const;
const LABOR_UNITS = ['minutes', 'hours'] as const;
const UNITS = Object.keys(imports.units) as ImportUnit[];

/** A question with a fixed list of answers. */
export function ChoiceQuestion({ kind, question, answers, onAnswer }: Props): ReactNode {
  const { t } = useTranslation();
  const years = range(useNow().getFullYear(), limits.MIN_YEAR - 1, -1);
  const sample = question.sample ?? '';
  const optionsByKind: OptionsByKind = {
    date_order: DATE_ORDERS.map((value) => ({ value, label: t(`imports.answers.${value}`) })),
    decimal_separator: DECIMAL_SEPARATORS.map((value) => {
      const isDecimal = sample.includes(value === 'comma' ? ',' : '.');
      return { value, label: t(`imports.answers.${isDecimal ? 'decimals' : 'thousands'}`) };
    }),
    split_number: SPLIT_NUMBER_READINGS.map((value) => ({
      value,
      label: t(`imports.answers.${value}`),
    })),
    labor_unit: LABOR_UNITS.map((value) => ({ value, label: t(`imports.answers.${value}`) })),
    default_year: years.map((value) => ({ value, label: String(value) })),
    default_unit: UNITS.map((value) => ({ value, label: t(`imports.units.${value}`) })),
  };
  const options = optionsByKind[kind];
  const name = ANSWER_NAMES[kind];
  const title = t(`imports.questions.titles.${kind}`, { sample });

  return (
    <QuestionRow title={title} question={question}>
      <OptionChips
        title={title}
        options={options.map(({ value, label }) => ({ value: String(value), label }))}
        value={(answers[name] ?? question.inferredAnswer)?.toString()}
        onClear={() => onAnswer({ [name]: null })}
        onChange={(text) =>
          onAnswer({ [name]: options.find(({ value }) => String(value) === text)?.value })
        }
      />
    </QuestionRow>
  );
}
