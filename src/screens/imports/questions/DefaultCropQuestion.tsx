import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CropChip } from './CropChip';
import { QuestionRow } from './QuestionRow';
import type { QuestionProps } from './types';

export function DefaultCropQuestion({ question, answers, onAnswer }: QuestionProps): ReactNode {
  const { t } = useTranslation();

  return (
    <QuestionRow title={t('imports.questions.titles.default_crop')} question={question}>
      <CropChip
        sheetTitle={t('imports.fields.crop')}
        placeholder={t('activityForm.crop.sheetTitle')}
        cropId={answers.defaultCrop}
        onChange={(defaultCrop) => onAnswer({ defaultCrop })}
      />
    </QuestionRow>
  );
}
