import compact from 'lodash/compact';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceQuestion } from './ChoiceQuestion';
import { CropQuestion } from './CropQuestion';
import { DefaultCropQuestion } from './DefaultCropQuestion';
import { DefaultDateQuestion } from './DefaultDateQuestion';
import { DefaultPlotQuestion } from './DefaultPlotQuestion';
import { DefaultTypeQuestion } from './DefaultTypeQuestion';
import { EncodingQuestion } from './EncodingQuestion';
import { ItemWeightQuestion } from './ItemWeightQuestion';
import { PlotQuestion } from './PlotQuestion';
import { SheetQuestion } from './SheetQuestion';
import type { AnswerProps } from './types';
import type { ImportQuestion, ImportResult, QuestionKind } from '../../../api/generated';
import { RowGroup } from '../../../components/RowGroup';
import { Section } from '../../../components/Section';
import { countRequiredQuestions, findSuggestedCrop } from '../../../domain/importAnswers';
import { ExpandableGroup } from '../ExpandableGroup';

type Props = AnswerProps & { result: ImportResult };

/** A file can raise each of these once per name, so each has a section of its own. */
const LIST_KINDS = ['plot', 'crop', 'item_weight'] as const;
const MIN_VISIBLE_COUNT = 4;

export function QuestionSections({ result, answers, onAnswer }: Props): ReactNode {
  const { t } = useTranslation();
  const { questions, sheetNames, encodingSamples } = result;
  const answerProps = { answers, onAnswer };
  const listQuestions = (kind: QuestionKind): ImportQuestion[] =>
    questions.filter((question) => question.kind === kind);
  const listUnanswered = (kind: QuestionKind): ImportQuestion[] =>
    listQuestions(kind).filter(({ status }) => status !== 'answered');
  const unansweredPlotNames = compact(listUnanswered('plot').map(({ subject }) => subject));
  const suggestions = compact(listUnanswered('crop').map(findSuggestedCrop));
  const acceptAction = {
    label: t('imports.crops.acceptAll'),
    onPress: () => onAnswer({ crops: suggestions }),
  };

  function renderQuestion(question: ImportQuestion): ReactNode {
    const key = [question.kind, question.unit, question.subject].join();
    const props = { question, ...answerProps };
    switch (question.kind) {
      case 'sheet_name':
      case 'columns':
        return null;
      case 'encoding':
        return <EncodingQuestion key={key} {...props} samples={encodingSamples} />;
      case 'default_type':
        return <DefaultTypeQuestion key={key} {...props} />;
      case 'default_plot':
        return <DefaultPlotQuestion key={key} {...props} />;
      case 'default_date':
        return <DefaultDateQuestion key={key} {...props} />;
      case 'default_crop':
        return <DefaultCropQuestion key={key} {...props} />;
      case 'plot':
        return <PlotQuestion key={key} {...props} unansweredNames={unansweredPlotNames} />;
      case 'crop':
        return <CropQuestion key={key} {...props} />;
      case 'item_weight':
        return <ItemWeightQuestion key={key} {...props} />;
      default:
        return <ChoiceQuestion key={key} {...props} kind={question.kind} />;
    }
  }

  const generalRows = compact([
    sheetNames.length > 1 && <SheetQuestion key="sheet" result={result} {...answerProps} />,
    ...questions
      .filter(({ kind }) => !LIST_KINDS.some((listKind) => listKind === kind))
      .map(renderQuestion),
  ]);

  return (
    <>
      {generalRows.length > 0 && (
        <Section title={t('imports.questions.sections.general')}>
          <RowGroup>{generalRows}</RowGroup>
        </Section>
      )}
      {LIST_KINDS.filter((kind) => listQuestions(kind).length > 0).map((kind) => {
        const firstRequiredIndex = listQuestions(kind).findIndex(
          ({ status }) => status === 'required',
        );
        const requiredCount = countRequiredQuestions(listQuestions(kind));
        return (
          <Section
            key={kind}
            title={t(`imports.questions.sections.${kind}`)}
            summary={
              requiredCount > 0
                ? t('imports.questions.requiredCount', { number: requiredCount })
                : undefined
            }
            action={kind === 'crop' && suggestions.length > 0 ? acceptAction : undefined}
          >
            <ExpandableGroup minCount={Math.max(MIN_VISIBLE_COUNT, firstRequiredIndex + 1)}>
              {listQuestions(kind).map(renderQuestion)}
            </ExpandableGroup>
          </Section>
        );
      })}
    </>
  );
}
