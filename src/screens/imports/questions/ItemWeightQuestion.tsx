import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ItemWeightSheet } from './ItemWeightSheet';
import { QuestionRow } from './QuestionRow';
import type { QuestionProps } from './types';
import { Chip } from '../../../components/Chip';
import { useCropCatalog } from '../../../hooks/useCropCatalog';
import { useFormat } from '../../../hooks/useFormat';

const NAMED_ITEM_UNITS = ['bunch', 'head', 'crate', 'punnet'] as const;

export function ItemWeightQuestion({ question, answers, onAnswer }: QuestionProps): ReactNode {
  const { t } = useTranslation();
  const { formatQuantity } = useFormat();
  const { getCropName } = useCropCatalog();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const crop = question.subject ?? '';
  const unit = NAMED_ITEM_UNITS.find((item) => item === question.unit) ?? 'unit';
  const weightG = answers.itemWeights?.find(
    (item) => item.crop === crop && item.unit === unit,
  )?.weightG;
  const title = t(`imports.weights.titles.${unit}`, { crop: getCropName(crop) });

  return (
    <QuestionRow title={title} question={question}>
      <Chip
        icon="scale-outline"
        label={weightG ? formatQuantity(weightG, 'g') : t('imports.weights.enter')}
        isSelected={weightG !== undefined}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ItemWeightSheet
          title={title}
          weightG={weightG}
          onSubmit={(value) => onAnswer({ itemWeights: [{ crop, unit, weightG: value }] })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </QuestionRow>
  );
}
