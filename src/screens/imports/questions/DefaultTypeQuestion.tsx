import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QuestionRow } from './QuestionRow';
import type { QuestionProps } from './types';
import { ActivityIcon } from '../../../components/activity/ActivityIcon';
import { Chip } from '../../../components/Chip';
import { IconTile } from '../../../components/IconTile';
import { ACTIVITY_TYPES } from '../../../domain/records';

export function DefaultTypeQuestion({ question, answers, onAnswer }: QuestionProps): ReactNode {
  const { t } = useTranslation();

  return (
    <QuestionRow title={t('imports.questions.titles.default_type')} question={question}>
      {ACTIVITY_TYPES.map((type) => (
        <Chip
          key={type}
          role="radio"
          image={
            <IconTile tone={type} size={26} isRound>
              <ActivityIcon type={type} size={16} />
            </IconTile>
          }
          label={t(`common.activityTypes.${type}`)}
          isSelected={type === answers.type}
          onPress={() => onAnswer({ type: type === answers.type ? null : type })}
        />
      ))}
    </QuestionRow>
  );
}
