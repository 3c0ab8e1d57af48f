/** The user's corrections and answers for a file. Each function returns a new object. */
import unionBy from 'lodash/unionBy';

import type {
  CropChoice,
  ImportColumn,
  ImportField,
  ImportForm,
  ImportOptions,
  ImportQuestion,
} from '../api/generated';

export type ImportAnswers = ImportOptions & Pick<ImportForm, 'plotId' | 'type'>;

/** An item of a list in `change` replaces the item that has the same subject. */
export function mergeAnswers(answers: ImportAnswers, change: ImportAnswers): ImportAnswers {
  // Another sheet has its own columns, formats and defaults.
  if (change.sheetName && change.sheetName !== answers.sheetName) return change;
  return {
    ...answers,
    ...change,
    columns: unionBy(change.columns, answers.columns, 'index'),
    crops: unionBy(change.crops, answers.crops, 'name'),
    plots: unionBy(change.plots, answers.plots, 'name'),
    itemWeights: unionBy(
      change.itemWeights,
      answers.itemWeights,
      ({ crop, unit }) => `${unit}:${crop}`,
    ),
  };
}

/** Returns the change that assigns `field` to `column`, and takes it from any other column. */
export function buildColumnChange(
  answers: ImportAnswers,
  column: ImportColumn,
  field: ImportField | null,
): ImportAnswers {
  const releasedColumns = (answers.columns ?? [])
    .filter((choice) => choice.field === field)
    .map(({ index }) => ({ index, field: null }));
  const isDateColumnChanged = column.field !== field && [column.field, field].includes('date');
  return {
    columns: [{ index: column.index, field }, ...releasedColumns],
    ...(isDateColumnChanged && { dateOrder: null }),
  };
}

export function findSuggestedCrop({
  subject,
  suggestedCrop,
  suggestedVariety,
}: ImportQuestion): CropChoice | null {
  return subject && suggestedCrop
    ? { name: subject, crop: suggestedCrop, variety: suggestedVariety }
    : null;
}

export function countRequiredQuestions(questions: ImportQuestion[]): number {
  return questions.filter(({ status }) => status === 'required').length;
}
