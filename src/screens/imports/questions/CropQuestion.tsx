import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CropChip } from './CropChip';
import { QuestionRow } from './QuestionRow';
import type { QuestionProps } from './types';
import { CropImage } from '../../../components/art/CropImage';
import { Chip } from '../../../components/Chip';
import { findSuggestedCrop } from '../../../domain/importAnswers';
import { joinDetails } from '../../../domain/text';
import { useCropCatalog } from '../../../hooks/useCropCatalog';

/** Without an answer, the name in the file becomes a custom crop. */
export function CropQuestion({ question, answers, onAnswer }: QuestionProps): ReactNode {
  const { t } = useTranslation();
  const { getCropName } = useCropCatalog();
  const name = question.subject ?? '';
  const suggestion = findSuggestedCrop(question);
  const cropId = answers.crops?.find((choice) => choice.name === name)?.crop ?? name;

  return (
    <QuestionRow title={name} question={question}>
      {suggestion && (
        <Chip
          role="radio"
          image={<CropImage cropId={suggestion.crop} />}
          label={joinDetails([getCropName(suggestion.crop), suggestion.variety])}
          isSelected={cropId === suggestion.crop}
          onPress={() => onAnswer({ crops: [suggestion] })}
        />
      )}
      <Chip
        role="radio"
        label={t('imports.crops.keepName')}
        isSelected={cropId === name}
        onPress={() => onAnswer({ crops: [{ name, crop: name }] })}
      />
      <CropChip
        sheetTitle={name}
        placeholder={t('imports.questions.other')}
        cropId={cropId === name || cropId === suggestion?.crop ? null : cropId}
        onChange={(crop) => onAnswer({ crops: [{ name, crop }] })}
      />
    </QuestionRow>
  );
}
