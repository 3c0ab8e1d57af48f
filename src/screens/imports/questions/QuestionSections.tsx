import compact from 'lodash/compact';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceQuestion } from './ChoiceQuestion';
import { CropChip } from './CropChip';
import { CropQuestion } from './CropQuestion';
import { DefaultDateQuestion } from './DefaultDateQuestion';
import { DefaultPlotQuestion } from './DefaultPlotQuestion';
import { ItemWeightQuestion } from './ItemWeightQuestion';
import { OptionChips } from './OptionChips';
import { PlotQuestion } from './PlotQuestion';
import { QuestionRow } from './QuestionRow';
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

export function QuestionSections({
  result: { questions, sheetNames, sheetName },
  answers,
  onAnswer,
}: Props): ReactNode {
  const { t } = useTranslation();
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
  const [sheetQuestion] = listQuestions('sheet_name');
  const sheetTitle = t('imports.questions.titles.sheet_name');

  function renderQuestion(question: ImportQuestion): ReactNode {
    const key = [question.kind, question.unit, question.subject].join();
    const props = { question, answers, onAnswer };
    switch (question.kind) {
      case 'sheet_name':
      case 'columns':
        return null;
      case 'default_plot':
        return <DefaultPlotQuestion key={key} {...props} />;
      case 'default_date':
        return <DefaultDateQuestion key={key} {...props} />;
      case 'default_crop':
        return (
          <QuestionRow
            key={key}
            title={t('imports.questions.titles.default_crop')}
            question={question}
          >
            <CropChip
              sheetTitle={t('imports.fields.crop')}
              placeholder={t('activityForm.crop.sheetTitle')}
              cropId={answers.defaultCrop}
              onChange={(defaultCrop) => onAnswer({ defaultCrop })}
            />
          </QuestionRow>
        );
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
    sheetNames.length > 1 && (
      <QuestionRow key="sheet" title={sheetTitle} question={sheetQuestion}>
        <OptionChips
          title={sheetTitle}
          options={sheetNames.map((name) => ({ value: name, label: name }))}
          value={answers.sheetName ?? (sheetQuestion ? null : sheetName)}
          onChange={(name) => onAnswer({ sheetName: name })}
        />
      </QuestionRow>
    ),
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
        const number = countRequiredQuestions(listQuestions(kind));
        return (
          <Section
            key={kind}
            title={t(`imports.questions.sections.${kind}`)}
            summary={number > 0 ? t('imports.questions.requiredCount', { number }) : undefined}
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
