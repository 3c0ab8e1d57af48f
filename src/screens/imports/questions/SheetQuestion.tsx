import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionChips } from './OptionChips';
import { QuestionRow } from './QuestionRow';
import type { AnswerProps } from './types';
import type { ImportResult } from '../../../api/generated';

type Props = AnswerProps & { result: ImportResult };

export function SheetQuestion({ result, answers, onAnswer }: Props): ReactNode {
  const { t } = useTranslation();
  const question = result.questions.find(({ kind }) => kind === 'sheet_name');
  const title = t('imports.questions.titles.sheet_name');

  return (
    <QuestionRow title={title} question={question}>
      <OptionChips
        title={title}
        options={result.sheetNames.map((name) => ({ value: name, label: name }))}
        value={answers.sheetName ?? (question ? null : result.sheetName)}
        onChange={(sheetName) => onAnswer({ sheetName })}
      />
    </QuestionRow>
  );
}
