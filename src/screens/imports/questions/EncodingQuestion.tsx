import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionChips } from './OptionChips';
import { QuestionRow } from './QuestionRow';
import type { QuestionProps } from './types';
import type { EncodingSample } from '../../../api/generated';

type Props = QuestionProps & { samples: EncodingSample[] };

/** Labels each encoding with its reading of one word of the file. */
export function EncodingQuestion({ question, samples, answers, onAnswer }: Props): ReactNode {
  const { t } = useTranslation();
  const title = t('imports.questions.titles.encoding');

  return (
    <QuestionRow title={title} hint={t('imports.questions.encodingHint')} question={question}>
      <OptionChips
        title={title}
        options={samples.map(({ encoding, text }) => ({ value: encoding, label: text }))}
        value={answers.encoding}
        onChange={(encoding) => onAnswer({ encoding })}
      />
    </QuestionRow>
  );
}
